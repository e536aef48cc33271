import { minorDigits } from "./currencies.js";
import { MAX_AMOUNT, toPercent } from "./money.js";

// Where people write a decimal point, "19.999" is as likely a slip as twenty thousand.
const DECIMAL_POINT_CURRENCIES = new Set(
  "AUD CAD CHF CNY GBP HKD INR MXN NZD PHP SGD USD".split(" "),
);

const CURRENCIES_BY_SIGN = {
  "€": ["EUR"],
  "£": ["GBP", "EGP", "FKP", "GIP", "LBP", "SHP", "SSP", "SYP"],
  "¥": ["JPY", "CNY"],
  "₹": ["INR"],
  "₩": ["KRW", "KPW"],
};

const GROUPED_DIGITS = /^[1-9]\d{0,2}(?:([., '’])\d{2,3}(?=\1))*[., '’]\d{3}$/;

const refuse = (problem, values) => ({ problem, values });

function splitAtDecimalMark(text, digits, pointIsDecimal) {
  const [, whole, mark, fraction] = text.match(/^(.*)([.,])(\d*)$/) ?? [];
  if (!mark || whole.includes(mark)) return { whole: text, fraction: "" };
  const couldBeThousands = fraction.length === 3 && /^[1-9]\d{0,2}$/.test(whole);
  if (!couldBeThousands) return { whole, fraction };
  if (digits >= 3) return mark === "." ? { whole, fraction } : null;
  return mark === "." && pointIsDecimal ? null : { whole: text, fraction: "" };
}

/** Reads a number, grouped and marked in any common way, as an integer count of 10^-digits. */
function parseScaled(text, digits, pointIsDecimal) {
  if (text === "") return refuse("required");
  if (/^[-−(]\s*[\d.,]/.test(text)) return refuse("negative");
  if (!/^[\d., '’]+$/.test(text) || !/\d/.test(text)) return refuse("notANumber");

  const parts = splitAtDecimalMark(text, digits, pointIsDecimal);
  if (!parts) return refuse("ambiguousNumber", { plain: text.replace(/\D/g, "") });
  if (!/^\d*$/.test(parts.whole) && !GROUPED_DIGITS.test(parts.whole)) return refuse("badGrouping");

  const fraction = parts.fraction.replace(/0+$/, "");
  if (fraction.length > digits) {
    return digits === 0 ? refuse("wholeNumber") : refuse("tooPrecise", { digits });
  }
  const value = Number(parts.whole.replace(/\D/g, "") + fraction.padEnd(digits, "0"));
  return value > MAX_AMOUNT ? refuse("amountTooLarge") : { value };
}

function signBelongsTo(sign, currency) {
  const owners = CURRENCIES_BY_SIGN[sign];
  if (owners) return owners.includes(currency);
  return !Object.values(CURRENCIES_BY_SIGN).flat().includes(currency);
}

const tidy = (text) => String(text).normalize("NFKC").replace(/\s+/g, " ").trim();

/** What a person typed, as `{ value }` in minor units or `{ problem, values }`. */
export function parseAmount(text, currency) {
  const typed = tidy(text).toUpperCase();
  const [marking, sign] = typed.match(/[A-Z]{0,2}([$€£¥₹₩])/) ?? [""];
  if (sign && !signBelongsTo(sign, currency)) return refuse("otherCurrency", { currency });
  const number = typed.replace(currency, "").replace(marking, "").trim();
  return parseScaled(number, minorDigits(currency), DECIMAL_POINT_CURRENCIES.has(currency));
}

/** "12,5%" as `{ value: 12.5 }`, or `{ problem, values }`. */
export function parsePercent(text) {
  const parsed = parseScaled(tidy(text).replace(/ ?%$/, ""), 2, true);
  return parsed.problem ? parsed : { value: toPercent(parsed.value) };
}

/** "1,200" as `{ value: 1200 }`, or `{ problem, values }`. */
export const parseWholeNumber = (text) => parseScaled(tidy(text), 0, false);
