import { randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import { mkdir, readFile, rename, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import pg from "pg";
import { openEmbedded } from "../../src/platform/database/embedded.js";
import { openPostgres } from "../../src/platform/database/postgres.js";
import { schemaFingerprint } from "../../src/platform/database/schema.js";

const CACHE = fileURLToPath(new URL("../../../node_modules/.cache/templates", import.meta.url));
const TEMPLATE_LOCK = 7_410_002;

export const postgresUrl = process.env.TEST_DATABASE_URL;

async function openInMemory() {
  const template = join(CACHE, `${schemaFingerprint()}.tar`);
  if (existsSync(template)) {
    return openEmbedded({ loadDataDir: new Blob([await readFile(template)]) });
  }
  const database = await openEmbedded();
  await database.db.execute("checkpoint");
  const dump = await database.pglite.dumpDataDir("none");
  const draft = `${template}.${randomUUID()}`;
  await mkdir(CACHE, { recursive: true });
  await writeFile(draft, dump.stream());
  await rename(draft, template);
  return database;
}

const urlOf = (name) => Object.assign(new URL(postgresUrl), { pathname: name }).href;

async function asAdmin(work) {
  const admin = new pg.Client(postgresUrl);
  await admin.connect();
  try {
    return await work(admin);
  } finally {
    await admin.end();
  }
}

/** A new database on the tests' PostgreSQL server. With no template it has no tables. */
export async function createPostgresDatabase(template = "template0") {
  const name = `test_${randomUUID().replaceAll("-", "")}`;
  await asAdmin((admin) => admin.query(`create database ${name} template ${template}`));
  const drop = () => asAdmin((admin) => admin.query(`drop database ${name} with (force)`));
  return { name, url: urlOf(name), drop };
}

const migratedTemplate = () =>
  asAdmin(async (admin) => {
    const template = `template_${schemaFingerprint()}`;
    await admin.query("select pg_advisory_lock($1)", [TEMPLATE_LOCK]);
    const found = await admin.query("select from pg_database where datname = $1", [template]);
    if (found.rowCount === 0) {
      const draft = await createPostgresDatabase();
      await (await openPostgres(draft.url)).close();
      await admin.query(`alter database ${draft.name} rename to ${template}`);
    }
    return template;
  });

/** A fresh, migrated database: on PostgreSQL if TEST_DATABASE_URL is set, else in memory. */
export async function openTestDatabase() {
  if (!postgresUrl) return openInMemory();
  const { url, drop } = await createPostgresDatabase(await migratedTemplate());
  const database = await openPostgres(url);
  return { ...database, close: () => database.close().then(drop) };
}
