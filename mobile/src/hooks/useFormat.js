import { getCalendars, getLocales } from "expo-localization";
import { useTranslation } from "react-i18next";
import { createFormatters } from "../utils/formatters";

const byLanguage = {};

export function useFormat() {
  const { language, getFixedT } = useTranslation().i18n;
  return (byLanguage[language] ??= createFormatters({
    language,
    region: getLocales()[0].regionCode,
    deviceZone: getCalendars()[0].timeZone ?? "UTC",
    t: getFixedT(language),
  }));
}
