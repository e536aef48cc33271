/** A local JPEG as FormData takes it. React Native reads the file itself. */
export const photoPart = async (uri) => ({ uri, name: "photo.jpg", type: "image/jpeg" });
