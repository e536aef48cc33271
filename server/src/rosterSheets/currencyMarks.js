import { CURRENCY_CODES } from "@talent-booking/domain/currencies";

// Where a sign is shared, these are the currencies that it usually means.
const USUAL_FIRST = ["USD", "EUR", "GBP", "JPY", ...CURRENCY_CODES];

const marksByCurrency = new Map();

const tidy = (mark) => mark.normalize("NFKC").trim().toUpperCase();

function marksOf(currency) {
  if (!marksByCurrency.has(currency)) {
    const [symbol, sign] = ["symbol", "narrowSymbol"].map(
      (currencyDisplay) =>
        new Intl.NumberFormat("en", { style: "currency", currency, currencyDisplay })
          .formatToParts(1)
          .find(({ type }) => type === "currency").value,
    );
    const marks = [currency, symbol, sign, currency[0] + sign, currency.slice(0, 2) + sign];
    marksByCurrency.set(currency, marks.map(tidy));
  }
  return marksByCurrency.get(currency);
}

export const isMarkOf = (currency, mark) => marksOf(currency).includes(tidy(mark));

/** The currency that "eur", "€" or "CA$" stands for. A shared sign means `preferred` if it can. */
export const currencyOfMark = (mark, preferred) =>
  [preferred, ...USUAL_FIRST].find((currency) => isMarkOf(currency, mark));

/** What is written before or after an amount: "€" in "1.200 €". */
export const markOfAmount = (text) => text.match(/[\p{L}\p{Sc}]+/u)?.[0];

/** The currency that a title such as "Fee (€)" or "Fee EUR" names. */
export const markOfTitle = (title) =>
  title.match(/[A-Z]{0,2}\p{Sc}/u)?.[0] ??
  title
    .match(/(?<![a-z])[a-z]{3}(?=\W*$)/i)
    ?.filter((code) => CURRENCY_CODES.includes(tidy(code)))[0];
