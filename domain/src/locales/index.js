import enCategory from "./en/category.js";
import enValidation from "./en/validation.js";
import esCategory from "./es/category.js";
import esValidation from "./es/validation.js";

/** i18next namespaces that the app and the server both load. */
export const sharedMessages = {
  en: { category: enCategory, validation: enValidation },
  es: { category: esCategory, validation: esValidation },
};

export const LANGUAGES = Object.keys(sharedMessages);
