import { createHash } from "node:crypto";
import { fileURLToPath } from "node:url";
import { readMigrationFiles } from "drizzle-orm/migrator";
import { drizzle } from "drizzle-orm/node-postgres";
import pg from "pg";

pg.types.setTypeParser(pg.types.builtins.INT8, Number);

export const handleOn = (client) => drizzle({ client, casing: "snake_case" });

export const migrations = {
  migrationsFolder: fileURLToPath(new URL("../../../migrations", import.meta.url)),
};

/** Changes whenever any migration does. */
export function schemaFingerprint() {
  const hashes = readMigrationFiles(migrations).map(({ hash }) => hash);
  return createHash("sha256").update(hashes.join()).digest("hex").slice(0, 16);
}
