export default {
  errors: {
    not_a_photo: "That file is not a photo. Use JPEG, PNG, WebP, GIF or AVIF.",
    photo_is_heic: "HEIC photos must be converted first. Add it from the app, or save it as JPEG.",
    photo_is_svg: "SVG drawings are not accepted. Save it as PNG or JPEG.",
    photo_damaged: "That photo is damaged and could not be read.",
    photo_too_large: "A photo can be at most {{max}} MB.",
    too_many_pixels: "A photo can have at most {{max}} megapixels.",
  },
};
