import { PassThrough } from "node:stream";
import { pipeline } from "node:stream/promises";
import { sql } from "drizzle-orm";
import { schemaFingerprint } from "../platform/database/schema.js";
import { version } from "../platform/version.js";
import { listSequences, listTables } from "./catalog.js";

export const FORMAT = "talent-booking-backup/1";

const line = (record) => `${JSON.stringify(record)}\n`;

// Rows travel in PostgreSQL's own text form, which both engines read back exactly.
async function* tableLines(tx, { name, holdsFiles }) {
  const table = sql.identifier(name);
  await tx.execute(
    sql`declare dump no scroll cursor for select (t.*)::text as row from ${table} t`,
  );
  for (;;) {
    const { rows } = await tx.execute(`fetch ${holdsFiles ? 8 : 500} from dump`);
    if (rows.length === 0) break;
    yield line({ table: name, rows: rows.map(({ row }) => row) });
  }
  await tx.execute("close dump");
}

async function* backupLines(tx) {
  yield line({ format: FORMAT, version, schema: schemaFingerprint() });
  for (const table of await listTables(tx)) yield* tableLines(tx, table);
  yield line({ sequences: await listSequences(tx) });
}

/** The whole database at one instant, as JSON lines: a heading, rows, and last the sequences. */
export function dumpDatabase(db) {
  const output = new PassThrough();
  const snapshot = { isolationLevel: "repeatable read", accessMode: "read only" };
  db.transaction((tx) => pipeline(backupLines(tx), output), snapshot).catch((error) =>
    output.destroy(error),
  );
  return output;
}
