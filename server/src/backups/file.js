import { randomUUID } from "node:crypto";
import { createWriteStream } from "node:fs";
import { open, rename, rm } from "node:fs/promises";
import { createInterface } from "node:readline";
import { pipeline as pipe } from "node:stream";
import { pipeline } from "node:stream/promises";
import { createGunzip, createGzip } from "node:zlib";
import { OperatorError } from "../platform/settings.js";

/** An earlier file of that name is replaced only by a complete backup. */
export async function saveBackup(lines, file) {
  const draft = `${file}.${randomUUID()}.partial`;
  try {
    const target = createWriteStream(draft, { flags: "wx", mode: 0o600, flush: true });
    await pipeline(lines, createGzip({ level: 1 }), target);
    await rename(draft, file);
  } finally {
    await rm(draft, { force: true });
  }
}

export const damaged = (file) => new OperatorError(`${file} is not a complete backup.`);

export async function* readBackup(file) {
  const source = (await open(file)).createReadStream();
  // A failure in either stream surfaces in the loop below.
  const lines = createInterface({ input: pipe(source, createGunzip(), () => {}) });
  try {
    for await (const line of lines) yield JSON.parse(line);
  } catch {
    throw damaged(file);
  } finally {
    lines.close();
    source.destroy();
  }
}
