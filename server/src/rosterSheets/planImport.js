import { setImmediate } from "node:timers/promises";
import { isDeepStrictEqual } from "node:util";
import { REQUIRED_SHEET_FIELDS } from "@talent-booking/domain/rosterSheets";
import { readList, readName } from "./cellValues.js";
import { isFilled } from "./limits.js";
import { readAct, usesDecimalCommas } from "./readAct.js";

const ROWS_PER_TURN = 20;

const NEW_ACT_DEFAULTS = { travelRadiusKm: 100, commissionPct: 0 };

// What spreadsheets hold where there is nothing to say.
const NO_VALUE = /^([-–—]+|n\/a)$/i;

const nameKey = (name) => readName(name ?? "").value.toLowerCase();

export const missingFields = (columns) =>
  REQUIRED_SHEET_FIELDS.filter((field) => !columns.some((column) => column.field === field));

function byField(columns, cells) {
  const row = { cells: {}, titles: {} };
  columns.forEach(({ field, title }, column) => {
    const cell = cells[column] ?? "";
    if (!field || !isFilled(cell) || NO_VALUE.test(cell)) return;
    row.cells[field] = cell;
    row.titles[field] = title;
  });
  return row;
}

// Such as a row of units under the header, or of totals at the foot.
const isRemark = ({ cells }) =>
  !cells.categories &&
  !cells.city &&
  /^((grand |sub)?total(e?s)?:?)?$/i.test(cells.stageName ?? "");

// A cell cannot tell one genre "Rock, Pop" from two, nor one kind of line break from another.
function asInCell(value) {
  if (Array.isArray(value)) return readList(value.join()).value;
  return typeof value === "string" ? value.replace(/\r\n?/g, "\n") : value;
}

// The name only finds the act: another letter case does not rename it.
const changesTo = (act, { stageName, ...values }) =>
  Object.fromEntries(
    Object.entries(values).filter(
      ([field, value]) => !isDeepStrictEqual(asInCell(act[field]), asInCell(value)),
    ),
  );

function planRow(row, namesakes, options) {
  const { t } = options;
  const readings = (namesakes.length > 0 ? namesakes : [undefined]).map((current) => {
    const reading = readAct(row, { ...options, current });
    const changes = current && changesTo(current, reading.values);
    return { ...reading, current, changes, isSame: isDeepStrictEqual(changes, {}) };
  });
  const { isSame, ...plan } = readings.find((reading) => reading.isSame) ?? readings[0];
  const refuse = (key) => ({ ...plan, outcome: "error", faults: [t(`rosterSheets:${key}`)] });

  if (plan.faults.length > 0) return { ...plan, outcome: "error" };
  if (!plan.current) {
    return { ...plan, outcome: "create", values: { ...NEW_ACT_DEFAULTS, ...plan.values } };
  }
  if (isSame) return { ...plan, outcome: "unchanged" };
  if (namesakes.length > 1) return refuse("severalActs");
  return plan.current.isManaged ? { ...plan, outcome: "update" } : refuse("hasOwner");
}

/**
 * What importing each row would do to the roster's `acts`, writing nothing. `cityIds` holds the
 * answers to "which city?", by line.
 */
export async function planImport({ columns, rows }, { acts, cityIds = {}, t }) {
  const unmatched = new Map();
  for (const act of acts) {
    const key = nameKey(act.stageName);
    unmatched.set(key, [...(unmatched.get(key) ?? []), act]);
  }
  const firstLines = new Map();
  const resolved = new Map();
  const isComplete = missingFields(columns).length === 0;
  const actRows = rows
    .map(({ line, cells }) => ({ line, cells, row: byField(columns, cells) }))
    .filter(({ row }) => !(isComplete && isRemark(row)));
  const hasDecimalCommas = usesDecimalCommas(actRows.map(({ row }) => row));

  function planLine({ line, cells, row }) {
    const key = nameKey(row.cells.stageName);
    const namesakes = unmatched.get(key) ?? [];
    const plan = {
      line,
      ...planRow(row, namesakes, { chosenCityId: cityIds[line], hasDecimalCommas, resolved, t }),
    };
    const refuse = (fault) => ({ ...plan, outcome: "error", faults: [fault] });

    // An unquoted separator inside a cell shifts every value after it.
    if (cells.slice(columns.length).some(isFilled)) return refuse(t("rosterSheets:extraCells"));
    if (key && firstLines.has(key) && namesakes.length === 0) {
      return refuse(t("rosterSheets:repeatedName", { line: firstLines.get(key) }));
    }
    if (!firstLines.has(key)) firstLines.set(key, line);
    unmatched.set(
      key,
      namesakes.filter((act) => act !== plan.current),
    );
    return plan;
  }

  const plans = [];
  for (const actRow of actRows) {
    // A long file must not hold up other people's requests.
    if (plans.push(planLine(actRow)) % ROWS_PER_TURN === 0) await setImmediate();
  }
  return plans;
}
