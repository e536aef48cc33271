import { KM_PER_MILE } from "@talent-booking/domain/geo";
import { parseAmount, parsePercent, parseWholeNumber } from "@talent-booking/domain/typedNumbers";
import { currencyOfMark, isMarkOf, markOfAmount } from "./currencyMarks.js";

// Each reader answers `{ value }` or `{ problem, values }`, as the domain's parsers do.

const MILES = /(?<![a-z])(mi|miles?|millas)\b/i;
const HOURS = /\s*(h|hrs?|hours?|horas?)$/i;

// Six decimals drop floating-point noise, and cannot be mistaken for a group of thousands.
const asTyped = (cell) => (typeof cell === "number" ? cell.toFixed(6) : cell);

export const readText = (cell) => ({ value: String(cell).trim() });

export const readName = (cell) => ({
  value: readText(cell).value.normalize().replace(/\s+/g, " "),
});

export function readList(cell) {
  const items = String(cell)
    .split(/[,;|\n]/)
    .map((item) => item.trim());
  return { value: [...new Set(items.filter(Boolean))] };
}

export function readRadius(cell, { title }) {
  const text = asTyped(cell);
  const inMiles = MILES.test(text) || (MILES.test(title) && !/km/i.test(text));
  const parsed = parseWholeNumber(text.replace(MILES, "").replace(/kms?$/i, ""));
  return parsed.problem || !inMiles ? parsed : { value: Math.round(parsed.value * KM_PER_MILE) };
}

export function readMinutes(cell) {
  const text = asTyped(cell);
  if (!HOURS.test(text)) return parseWholeNumber(text.replace(/(min[a-z]*\.?|')$/i, ""));
  const hours = Number(text.replace(HOURS, "").replace(",", "."));
  return hours > 0 ? { value: Math.round(hours * 60) } : { problem: "notANumber" };
}

export function readCommission(cell) {
  // A workbook stores a cell that shows 15% as 0.15.
  if (typeof cell === "number") return parsePercent(asTyped(cell < 1 ? cell * 100 : cell));
  const parsed = parsePercent(cell);
  const couldBeFraction = parsed.value > 0 && parsed.value <= 0.5 && !cell.includes("%");
  if (!couldBeFraction) return parsed;
  const values = { small: parsed.value, large: Math.round(parsed.value * 100) };
  return { problem: "rosterSheets:ambiguousRate", values };
}

export function readAmount(cell, currency) {
  const text = asTyped(cell);
  const mark = markOfAmount(text);
  if (!mark || !currencyOfMark(mark, currency)) return parseAmount(text, currency);
  if (!isMarkOf(currency, mark)) return { problem: "otherCurrency", values: { currency } };
  return parseAmount(text.replace(mark, ""), currency);
}

/** "1,500–2,500" as `{ value: [min, max] }`. One amount is both. */
export function readAmountRange(cell, currency) {
  const [, low, high] = asTyped(cell).match(/^(.*\d.*?)(?:[-–—]| to | a )(.*\d.*)$/) ?? [];
  const ends = [low ?? cell, high ?? cell].map((end) => readAmount(end, currency));
  return ends.find(({ problem }) => problem) ?? { value: ends.map(({ value }) => value) };
}
