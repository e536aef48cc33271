// Writes .br and .gz copies beside the web build's files, which the server sends as they are.
import { readdir, readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { promisify } from "node:util";
import { brotliCompress, constants, gzip } from "node:zlib";

const folder = process.argv[2];
// Level 11 is a little smaller, and takes ten times as long.
const brotliOptions = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

async function compress(file) {
  const bytes = await readFile(file);
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, brotliOptions));
}

const names = await readdir(folder, { recursive: true });
const compressible = names.filter((name) => /\.(js|css|html|json|svg|ttf)$/.test(name));
await Promise.all(compressible.map((name) => compress(join(folder, name))));
