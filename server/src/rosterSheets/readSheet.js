import { MAX_SHEET_ACTS } from "@talent-booking/domain/rosterSheets";
import { Refusal } from "../platform/errors.js";
import { categoriesNamed } from "./categoryNames.js";
import { recogniseColumns } from "./columns.js";
import { likeliestTable } from "./header.js";
import { MAX_FILLED_ROWS } from "./limits.js";
import { readCsv } from "./readCsv.js";
import { readWorkbook } from "./readWorkbook.js";

const ZIP_SIGNATURE = "PK\x03\x04";

const isCategory = (cell) => cell.length < 100 && categoriesNamed(cell)?.length > 0;

/**
 * A CSV or xlsx file as `columns` ({ title, field }) and `rows` ({ line, cells }). A cell is text,
 * or a number where a workbook stored one. `line` is the row's number in a spreadsheet.
 */
export async function readSheet(bytes) {
  const isWorkbook = bytes.toString("latin1", 0, ZIP_SIGNATURE.length) === ZIP_SIGNATURE;
  const table = likeliestTable(isWorkbook ? await readWorkbook(bytes) : readCsv(bytes));
  if (!table) throw new Refusal(400, "sheet_empty");

  const { index, recognised } = table.header;
  const top = table.rows[index].cells;
  const hasHeader = recognised > 0 || !top.some(isCategory);
  const repeatsHeader = ({ cells }) => top.every((title, column) => cells[column] === title);
  const rows = table.rows.slice(index).filter((row) => !(hasHeader && repeatsHeader(row)));
  if (rows.length === 0) throw new Refusal(400, "sheet_empty");
  if (rows.length > MAX_SHEET_ACTS || table.rows.length > MAX_FILLED_ROWS) {
    throw new Refusal(413, "sheet_too_many_rows", { max: MAX_SHEET_ACTS });
  }

  const titles = top.map((title) => (hasHeader ? String(title) : ""));
  const fields = recogniseColumns(titles);
  return { columns: titles.map((title, column) => ({ title, field: fields[column] })), rows };
}
