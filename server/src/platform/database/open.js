import { join } from "node:path";

// Each engine is loaded only when it is used, which keeps the other out of memory.
export async function openDatabase({ databaseUrl, databasePoolSize, dataDir }) {
  if (databaseUrl) {
    const { openPostgres } = await import("./postgres.js");
    return openPostgres(databaseUrl, databasePoolSize);
  }
  const { openEmbeddedOnDisk } = await import("./embeddedOnDisk.js");
  return openEmbeddedOnDisk(join(dataDir, "database"));
}
