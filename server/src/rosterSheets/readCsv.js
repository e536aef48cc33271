import iconv from "iconv-lite";
import { detect } from "jschardet";
import Papa from "papaparse";
import { unescapeCell } from "../platform/csv.js";
import { Refusal } from "../platform/errors.js";
import { likeliestTable } from "./header.js";
import { isFilled, MAX_COLUMNS, MAX_FILLED_ROWS } from "./limits.js";

// Left to consider every encoding, the detector misreads short Western European text.
const ENCODINGS = ["UTF-8", "utf-8-sig", "UTF-16", "UTF-16LE", "utf-16-be", "windows-1252"];
const SEPARATORS = [",", ";", "\t", "|"];
const SAMPLE_LENGTH = 32 * 1024;

function decode(bytes) {
  const { encoding } = detect(bytes, { detectEncodings: ENCODINGS });
  if (!encoding) throw new Refusal(400, "sheet_unreadable");
  return iconv.decode(bytes, encoding.replace(/-sig$/i, "")).replace(/\r\n?/g, "\n");
}

function parse(text, delimiter) {
  const rows = [];
  let line = 0;
  Papa.parse(text, {
    delimiter,
    newline: "\n",
    step({ data, errors }, parser) {
      line++;
      const cells = data.slice(0, MAX_COLUMNS).map((cell) => unescapeCell(cell.trim()));
      if (cells.some(isFilled)) rows.push({ line, cells, hasStrayQuote: errors.length > 0 });
      if (rows.length > MAX_FILLED_ROWS) parser.abort();
    },
  });
  return rows;
}

export function readCsv(bytes) {
  const text = decode(bytes).trimEnd();
  // Papa's own guess of the separator is thrown by a title above the header.
  const sample = text.slice(0, SAMPLE_LENGTH);
  const likeliest = likeliestTable(
    SEPARATORS.map((separator) => ({ separator, rows: parse(sample, separator) })),
  );
  const rows = likeliest ? parse(text, likeliest.separator) : [];
  // A stray quote swallows the rows after it, which would go missing unnoticed.
  const broken = rows.find((row) => row.hasStrayQuote);
  if (broken) throw new Refusal(400, "sheet_stray_quote", { line: broken.line });
  return [{ rows }];
}
