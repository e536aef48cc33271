import { parentPort, workerData } from "node:worker_threads";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import readExcelFile from "read-excel-file/node";
import { isFilled, MAX_COLUMNS, MAX_FILLED_ROWS } from "./limits.js";

const MAX_UNPACKED_BYTES = 30 * 2 ** 20;

let unpackedBytes = 0;
const parts = unzipSync(workerData, {
  filter({ name, originalSize }) {
    if (!/\.(xml|rels)$/i.test(name)) return false;
    unpackedBytes += originalSize;
    return unpackedBytes <= MAX_UNPACKED_BYTES;
  },
});

// The library reads a formula's error as an empty cell. As text, it is reported like a CSV's.
function errorsAsText(xml) {
  return strToU8(strFromU8(xml).replaceAll(' t="e"', ' t="str"'));
}

const toCell = (value) =>
  typeof value === "number"
    ? value
    : value instanceof Date
      ? value.toISOString().slice(0, 10)
      : String(value ?? "");

function filledRows(data) {
  const rows = [];
  for (let index = 0; index < data.length && rows.length <= MAX_FILLED_ROWS; index++) {
    const cells = data[index].slice(0, MAX_COLUMNS).map(toCell);
    if (cells.some(isFilled)) rows.push({ line: index + 1, cells });
  }
  return rows;
}

if (unpackedBytes > MAX_UNPACKED_BYTES) {
  parentPort.postMessage({ isTooLarge: true });
} else {
  for (const name of Object.keys(parts).filter((name) => name.startsWith("xl/worksheets/")))
    parts[name] = errorsAsText(parts[name]);
  // fflate keeps no more than a part's declared size, so the repacked copy cannot exceed the limit.
  const sheets = await readExcelFile(Buffer.from(zipSync(parts, { level: 0 })));
  parentPort.postMessage({ tables: sheets.map(({ data }) => ({ rows: filledRows(data) })) });
}
