import { createHash } from "node:crypto";
import { once } from "node:events";
import { mkdtemp, realpath, rm, symlink } from "node:fs/promises";
import { createServer } from "node:http";
import { connect } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import lockfile from "proper-lockfile";
import { OperatorError } from "../settings.js";

// The lock is a listening socket in the folder. The system ends it with its process, however that
// dies, and keeps it while the process is too busy to answer, so no timeout has to guess.
const SOCKET = "lock.sock";

export class FolderInUse extends OperatorError {
  constructor(folder) {
    super(`Another process is using ${folder}. To run several servers, set DATABASE_URL.`);
    this.folder = folder;
  }
}

// A socket's address holds about 100 bytes, so the folder is reached through a short link.
async function withSocketAddress(folder, use) {
  if (process.platform === "win32") {
    const name = createHash("sha256")
      .update(await realpath(folder))
      .digest("hex");
    return use(`\\\\.\\pipe\\talent-booking-${name}`);
  }
  const links = await mkdtemp(join(tmpdir(), "lock-"));
  try {
    await symlink(await realpath(folder), join(links, "to"));
    return await use(join(links, "to", SOCKET));
  } finally {
    await rm(links, { recursive: true });
  }
}

/** A connection to the process that holds the folder, or null if none does. */
export const connectToHolder = (folder) =>
  withSocketAddress(folder, async (address) => {
    const socket = connect(address);
    try {
      await once(socket, "connect");
      return socket;
    } catch (error) {
      if (["ENOENT", "ECONNREFUSED"].includes(error.code)) return null;
      throw error;
    }
  });

export async function lockFolder(folder) {
  let answer = (_request, response) => response.writeHead(503).end();
  const server = createServer((request, response) => answer(request, response)).unref();

  // Two processes that find the same dead socket take turns to replace it.
  const endTurn = await lockfile.lock(folder, {
    lockfilePath: join(folder, "lock.turn"),
    stale: 5000,
    retries: { retries: 100, factor: 1, minTimeout: 100 },
  });
  try {
    const holder = await connectToHolder(folder);
    holder?.destroy();
    if (holder) throw new FolderInUse(folder);
    await rm(join(folder, SOCKET), { force: true });
    await withSocketAddress(folder, (address) => once(server.listen(address), "listening"));
  } finally {
    await endTurn();
  }

  return {
    answerWith(handler) {
      answer = handler;
    },
    async release() {
      await rm(join(folder, SOCKET), { force: true });
      server.close().closeAllConnections();
    },
  };
}
