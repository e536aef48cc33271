import { existsSync } from "node:fs";
import { join } from "node:path";

export const embeddedFolder = ({ dataDir }) => join(dataDir, "database");

export const hasDatabase = (settings) =>
  Boolean(settings.databaseUrl) || existsSync(embeddedFolder(settings));

// Each engine is loaded only when it is used, which keeps the other out of memory.
export async function openDatabase(settings) {
  if (settings.databaseUrl) {
    const { openPostgres } = await import("./postgres.js");
    return openPostgres(settings.databaseUrl, settings.databasePoolSize);
  }
  const { openEmbeddedOnDisk } = await import("./embeddedOnDisk.js");
  return openEmbeddedOnDisk(embeddedFolder(settings));
}
