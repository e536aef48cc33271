import { sql } from "drizzle-orm";
import { readMigrations, schemaFingerprint } from "../platform/database/schema.js";
import { OperatorError } from "../platform/settings.js";
import { listForeignKeys, listTables } from "./catalog.js";
import { FORMAT } from "./dump.js";
import { damaged, readBackup } from "./file.js";

/** Our migrations as `[those that the backup has, those that came later]`. */
function splitMigrations(heading, file) {
  if (heading?.format !== FORMAT) throw damaged(file);
  const all = readMigrations();
  const count =
    1 + all.findIndex((_, last) => schemaFingerprint(all.slice(0, last + 1)) === heading.schema);
  if (count === 0) {
    throw new OperatorError(
      `${file} has the tables of version ${heading.version}, which this one does not know. Upgrade first.`,
    );
  }
  return [all.slice(0, count), all.slice(count)];
}

async function apply(tx, migrations) {
  for (const statement of migrations.flatMap((migration) => migration.sql))
    await tx.execute(statement);
}

async function rebuildTables(tx, migrations) {
  await tx.execute("drop schema public cascade");
  await tx.execute("create schema public");
  await apply(tx, migrations);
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

/** All of the backup or none of it. An older one is loaded into the tables of its day, and migrated. */
export async function restoreBackup(db, file) {
  await db.transaction(async (tx) => {
    await checkEmpty(tx);
    const records = readBackup(file);
    try {
      const [ofBackup, later] = splitMigrations((await records.next()).value, file);
      if (later.length > 0) await rebuildTables(tx, ofBackup);
      const tables = await listTables(tx);
      await withoutGuards(tx, tables, () => load(tx, tables, records, file));
      await apply(tx, later);
    } finally {
      await records.return();
    }
    for (const { name } of await listTables(tx))
      await tx.execute(sql`analyze ${sql.identifier(name)}`);
  });
}
