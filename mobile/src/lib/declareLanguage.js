/** Screen readers on phones follow the device's language, so there is nothing to declare. */
export function declareLanguage() {}
