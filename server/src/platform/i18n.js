import { readdirSync } from "node:fs";
import { LANGUAGES, sharedMessages } from "@talent-booking/domain/locales/index";
import { formatMoney } from "@talent-booking/domain/money";
import { momentText } from "@talent-booking/domain/timeText";
import { createInstance } from "i18next";

const i18n = createInstance();
await i18n.init({
  resources: structuredClone(sharedMessages),
  fallbackLng: "en",
  interpolation: { escapeValue: false },
});

// Each feature's file adds to the namespaces that it names: errors, notifications and so on.
for (const language of LANGUAGES) {
  const folder = new URL(`../locales/${language}/`, import.meta.url);
  for (const file of readdirSync(folder)) {
    const { default: namespaces } = await import(new URL(file, folder));
    for (const [name, messages] of Object.entries(namespaces)) {
      i18n.addResourceBundle(language, name, messages, true);
    }
  }
}

i18n.services.formatter.add("money", (amount, language, { currency }) =>
  formatMoney(amount, currency, language),
);
i18n.services.formatter.add("moment", (moment, language, { timeZone }) =>
  momentText(moment, timeZone, language),
);

const translators = Object.fromEntries(
  LANGUAGES.map((language) => [language, i18n.getFixedT(language)]),
);

export const translatorFor = (language) => translators[language];

const templates = new Map();

/** Like `t`, for long lists: finding a message costs i18next far more than filling it in. */
export function wordQuickly(language, key, context, values) {
  const variant = `${language} ${key} ${context} ${values.count === 1}`;
  if (!templates.has(variant)) {
    templates.set(
      variant,
      translators[language](key, { context, count: values.count, skipInterpolation: true }),
    );
  }
  return i18n.services.interpolator.interpolate(templates.get(variant), values, language, {});
}

export const messagesOf = (language) => i18n.getDataByLanguage(language);

/** The first language of an Accept-Language header, if we speak it. */
export const requestedLanguage = (header = "") =>
  LANGUAGES.find((language) => header.toLowerCase().startsWith(language));
