import { minorDigits } from "./currencies.js";

export const MAX_AMOUNT = 1e11;

export const toBasisPoints = (percent) => Math.round(percent * 100);

export const toPercent = (basisPoints) => basisPoints / 100;

/** Rounds half up. The product stays below 2^53, so the arithmetic is exact. */
export function shareOf(amount, basisPoints) {
  const scaled = amount * basisPoints + 5000;
  return (scaled - (scaled % 10000)) / 10000;
}

const formatters = new Map();

function formatterFor(locale, options) {
  const key = JSON.stringify([locale, options]);
  if (!formatters.has(key)) formatters.set(key, new Intl.NumberFormat(locale, options));
  return formatters.get(key);
}

function formatMinorUnits(amount, currency, locale, options) {
  const unit = 10 ** minorDigits(currency);
  const digits = amount % unit === 0 ? 0 : minorDigits(currency);
  return formatterFor(locale, {
    minimumFractionDigits: digits,
    maximumFractionDigits: digits,
    ...options,
  }).format(amount / unit);
}

/** "$1,800" or "$19.99": whole amounts drop their zeros. */
export const formatMoney = (amount, currency, locale = "en") =>
  formatMinorUnits(amount, currency, locale, { style: "currency", currency });

/** "$1,500–2,200" where the sign leads, "1500–2200 €" where it follows. */
export function formatMoneyRange(min, max, currency, locale = "en") {
  const low = formatMoney(min, currency, locale);
  if (min === max) return low;
  const high = formatMoney(max, currency, locale);
  return `${low.replace(/\D+$/, "")}–${high.replace(/^\D+/, "")}`;
}

/** The amount as text for an input or a spreadsheet cell; `parseAmount` reads it back. */
export const amountToText = (amount, currency) =>
  formatMinorUnits(amount, currency, "en", { useGrouping: false });
