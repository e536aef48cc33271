import { openDatabase } from "../platform/database/open.js";
import { createServer } from "../server.js";

async function using(resource, work) {
  try {
    return await work(resource);
  } finally {
    await resource.close();
  }
}

export const withDatabase = async (settings, work) => using(await openDatabase(settings), work);

export const withServer = (settings, work) =>
  withDatabase(settings, async (database) =>
    using(await createServer({ settings, database }), (server) => work(server, database)),
  );
