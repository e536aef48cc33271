import { createHash } from "node:crypto";
import { fileURLToPath } from "node:url";
import { readMigrationFiles } from "drizzle-orm/migrator";
import { drizzle } from "drizzle-orm/node-postgres";
import pg from "pg";

pg.types.setTypeParser(pg.types.builtins.INT8, Number);

export const handleOn = (client) => drizzle({ client, casing: "snake_case" });

/** A connection runs one query at a time, but a transaction's code may start several at once. */
export function handleOnConnection(connection) {
  let previous = Promise.resolve();
  return handleOn({
    query(...args) {
      const run = () => connection.query(...args);
      previous = previous.then(run, run);
      return previous;
    },
  });
}

export const migrations = {
  migrationsFolder: fileURLToPath(new URL("../../../migrations", import.meta.url)),
};

export const readMigrations = () => readMigrationFiles(migrations);

/** Names the tables that these migrations make. It changes whenever any of them does. */
export function schemaFingerprint(applied = readMigrations()) {
  const hashes = applied.map(({ hash }) => hash);
  return createHash("sha256").update(hashes.join()).digest("hex").slice(0, 16);
}
