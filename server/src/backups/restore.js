import { sql } from "drizzle-orm";
import { schemaFingerprint } from "../platform/database/schema.js";
import { OperatorError } from "../platform/settings.js";
import { listForeignKeys, listTables } from "./catalog.js";
import { FORMAT } from "./dump.js";
import { damaged, readBackup } from "./file.js";

function checkHeading(heading, file) {
  if (heading?.format !== FORMAT) throw damaged(file);
  if (heading.schema !== schemaFingerprint()) {
    throw new OperatorError(
      `${file} has the tables of version ${heading.version}. Restore it with that version, then upgrade.`,
    );
  }
}

// Starting a server leaves rows of its own, such as secrets. Without users it is still empty.
async function checkEmpty(tx) {
  await tx.execute("lock table users");
  const { rows } = await tx.execute("select 1 from users limit 1");
  if (rows.length > 0) {
    throw new OperatorError("This database already has users. Restore into an empty one.");
  }
}

/** Lets tables be filled in any order. Putting the foreign keys back checks every row. */
async function withoutGuards(tx, tables, work) {
  const foreignKeys = await listForeignKeys(tx);
  async function switchTriggers(action) {
    for (const { name } of tables) {
      await tx.execute(sql`alter table ${sql.identifier(name)} ${sql.raw(action)} trigger user`);
    }
  }
  for (const { table, name } of foreignKeys) {
    await tx.execute(`alter table ${table} drop constraint ${name}`);
  }
  await switchTriggers("disable");
  await work();
  await switchTriggers("enable");
  for (const { table, name, definition } of foreignKeys) {
    await tx.execute(`alter table ${table} add constraint ${name} ${definition}`);
  }
}

function insertRows(tx, { name, writableColumns }, rows) {
  const table = sql`public.${sql.identifier(name)}`;
  const columns = sql.raw(writableColumns);
  return tx.execute(sql`
    insert into ${table} (${columns}) overriding system value
    select ${columns}
    from json_array_elements_text(${JSON.stringify(rows)}::text::json) as backup(backup_row),
      unnest(array[backup_row::${table}])`);
}

async function load(tx, tables, records, file) {
  let sequences;
  for (const { name } of tables) await tx.execute(sql`delete from ${sql.identifier(name)}`);
  for await (const record of records) {
    const table = tables.find(({ name }) => name === record.table);
    if (table) await insertRows(tx, table, record.rows);
    else if (record.sequences) sequences = record.sequences;
    else throw damaged(file);
  }
  if (!sequences) throw damaged(file);
  for (const { name, value } of sequences) {
    await tx.execute(sql`select setval(quote_ident(${name}), ${value})`);
  }
}

/** All of the backup or none of it. */
export async function restoreBackup(db, file) {
  await db.transaction(async (tx) => {
    await checkEmpty(tx);
    const tables = await listTables(tx);
    const records = readBackup(file);
    try {
      checkHeading((await records.next()).value, file);
      await withoutGuards(tx, tables, () => load(tx, tables, records, file));
    } finally {
      await records.return();
    }
    for (const { name } of tables) await tx.execute(sql`analyze ${sql.identifier(name)}`);
  });
}
