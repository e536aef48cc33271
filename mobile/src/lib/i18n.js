import "intl-pluralrules";
import { LANGUAGES, sharedMessages } from "@talent-booking/domain/locales/index";
import { getLocales } from "expo-localization";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import en from "../locales/en";
import es from "../locales/es";
import { declareLanguage } from "./declareLanguage";

const deviceLanguage = getLocales()
  .map(({ languageCode }) => languageCode)
  .find((code) => LANGUAGES.includes(code));

export const i18n = createInstance();

i18n.on("languageChanged", declareLanguage);

i18n.use(initReactI18next).init({
  lng: deviceLanguage ?? "en",
  fallbackLng: "en",
  defaultNS: "common",
  resources: { en: { ...sharedMessages.en, ...en }, es: { ...sharedMessages.es, ...es } },
  interpolation: { escapeValue: false },
  initAsync: false,
});
