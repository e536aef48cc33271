export default {
  errors: {
    not_a_photo: "Ese archivo no es una foto. Usa JPEG, PNG, WebP, GIF o AVIF.",
    photo_is_heic: "Las fotos HEIC deben convertirse. Añádela desde la app o guárdala como JPEG.",
    photo_is_svg: "No se aceptan dibujos SVG. Guárdalo como PNG o JPEG.",
    photo_damaged: "Esa foto está dañada y no se pudo leer.",
    photo_too_large: "Una foto puede ocupar {{max}} MB como máximo.",
    too_many_pixels: "Una foto puede tener {{max}} megapíxeles como máximo.",
  },
};
