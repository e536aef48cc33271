import Papa from "papaparse";

// Spreadsheets run a cell that starts with one of these. Negative numbers are left as numbers, and
// text that already starts with the escaping quote is escaped again so that it reads back whole.
const FORMULA = /^(?!-\d+(?:\.\d+)?$)'*[=+\-@\t\r\n＝＋－＠]/;

// Without a byte order mark, Excel reads UTF-8 as the local code page.
export const toCsv = (rows) => `\ufeff${Papa.unparse(rows, { escapeFormulae: FORMULA })}\r\n`;

/** Undoes the escaping that `toCsv` adds. */
export const unescapeCell = (text) =>
  text.startsWith("'") && FORMULA.test(text.slice(1)) ? text.slice(1) : text;

export const sendCsv = (reply, fileName, rows) =>
  reply
    .type("text/csv; charset=utf-8")
    .header("content-disposition", `attachment; filename="${fileName}"`)
    .send(toCsv(rows));
