import { describeIssue } from "@talent-booking/domain/problems";
import { REQUIRED_SHEET_FIELDS } from "@talent-booking/domain/rosterSheets";
import { commissionPct } from "@talent-booking/domain/schemas/fields";
import { profileChangesSchema } from "@talent-booking/domain/schemas/talent";
import { readCategories } from "./categoryNames.js";
import * as read from "./cellValues.js";
import { currencyOfMark, markOfAmount, markOfTitle } from "./currencyMarks.js";
import { readCity } from "./readCity.js";

const MAX_CELL_LENGTH = 4000;
const MAX_SHORT_CELL_LENGTH = 200;
const LONG_FIELDS = ["bio", "riderNotes", "genres"];
const QUOTED_LENGTH = 40;
const FORMULA_ERROR = /^#(N\/[AD]|[¡¿]?[A-Z]+(\/0)?[!?])$/;
const FEE_FIELDS = ["feeRange", "feeMin", "feeMax"];

const READERS = {
  stageName: read.readName,
  categories: readCategories,
  travelRadiusKm: read.readRadius,
  commissionPct: read.readCommission,
  genres: read.readList,
  setLengthMin: read.readMinutes,
  bio: read.readText,
  riderNotes: read.readText,
};

const actSchema = profileChangesSchema.safeExtend({ commissionPct: commissionPct.optional() });

/** Whether a sheet's other numbers show that its "1.500" means fifteen hundred. */
export function usesDecimalCommas(rows) {
  const typed = rows
    .flatMap(({ cells }) => [...FEE_FIELDS, "commissionPct"].map((field) => cells[field]))
    .filter((cell) => typeof cell === "string");
  const hasDecimal = (pattern) => typed.some((cell) => pattern.test(cell));
  return hasDecimal(/\d,\d\d?(?!\d)/) && !hasDecimal(/\d\.\d\d?(?!\d)/);
}

function readCurrency({ cells, titles }, preferred) {
  if (cells.currency !== undefined) {
    const value = currencyOfMark(String(cells.currency), preferred);
    return value ? { value } : { problem: "currency" };
  }
  const marks = FEE_FIELDS.filter((field) => field in cells).flatMap((field) => [
    markOfAmount(String(cells[field])),
    markOfTitle(titles[field]),
  ]);
  const marked = marks.map((mark) => mark && currencyOfMark(mark, preferred)).find(Boolean);
  return { value: marked ?? preferred };
}

/**
 * One row, given as `cells` and `titles` by field, as the `values` that it states and a sentence
 * for each of its `faults`. Empty cells state nothing. `current` is the act that it would update.
 */
export function readAct(row, { hasDecimalCommas, t, ...context }) {
  const { cells } = row;
  const { current } = context;
  const values = {};
  const faults = new Map();

  function complain(field, reason) {
    const text = String(cells[field] ?? "");
    const value = text.length > QUOTED_LENGTH ? `${text.slice(0, QUOTED_LENGTH)}…` : text;
    const column = t(`rosterSheets:field.${field}`);
    const key = value ? "rosterSheets:valueFault" : "rosterSheets:columnFault";
    if (!faults.has(field)) faults.set(field, t(key, { column, value, reason }));
  }
  function take(field, { value, problem, values: details }) {
    if (problem) complain(field, t(problem, { ns: "validation", ...details }));
    return value;
  }

  for (const [field, cell] of Object.entries(cells)) {
    const max = LONG_FIELDS.includes(field) ? MAX_CELL_LENGTH : MAX_SHORT_CELL_LENGTH;
    if (cell.length > max) take(field, { problem: "rosterSheets:cellTooLong" });
    else if (FORMULA_ERROR.test(cell)) take(field, { problem: "rosterSheets:formulaError" });
  }
  if (faults.size > 0) return { values, faults: [...faults.values()] };

  for (const field of REQUIRED_SHEET_FIELDS)
    if (!(field in cells)) take(field, { problem: "required" });
  for (const [field, reader] of Object.entries(READERS)) {
    if (field in cells)
      values[field] = take(field, reader(cells[field], { title: row.titles[field], t }));
  }

  const place = "city" in cells ? readCity(cells, context) : {};
  const city = take(place.field, place);
  values.cityId = city?.id;

  const usual = current?.currency ?? (city ?? place.choices?.[0])?.currency ?? "USD";
  const currency = take("currency", readCurrency(row, usual));
  values.currency = currency;
  const feeIn = (field) =>
    hasDecimalCommas && typeof cells[field] === "string"
      ? cells[field].replace(/(?<=\d)\.(?=\d{3}(?!\d))/g, " ")
      : cells[field];
  if (currency && "feeRange" in cells) {
    [values.feeMin, values.feeMax] =
      take("feeRange", read.readAmountRange(feeIn("feeRange"), currency)) ?? [];
  }
  for (const field of ["feeMin", "feeMax"]) {
    if (currency && field in cells)
      values[field] = take(field, read.readAmount(feeIn(field), currency));
  }

  const stated = Object.fromEntries(
    Object.entries(values).filter(([, value]) => value !== undefined),
  );
  // Fees in another currency say nothing about the amounts that the act had.
  const fees = current?.currency === currency ? current : undefined;
  const checked = { feeMin: fees?.feeMin ?? null, feeMax: fees?.feeMax ?? null, ...stated };
  for (const issue of actSchema.safeParse(checked, { reportInput: true }).error?.issues ?? []) {
    complain(issue.path[0], describeIssue(issue, t));
  }
  return { values: checked, city, cityChoices: place.choices, faults: [...faults.values()] };
}
