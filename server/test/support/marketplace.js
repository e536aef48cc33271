import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { io } from "socket.io-client";
import { addStaff } from "../../src/accounts/staff.js";
import { clientFor } from "../../src/demo/client.js";
import { dealsOf } from "../../src/demo/deals.js";
import { offersOf } from "../../src/demo/offers.js";
import { peopleOf } from "../../src/demo/people.js";
import { movableClock } from "../../src/platform/clock.js";
import { readSettings } from "../../src/platform/settings.js";
import { createServer } from "../../src/server.js";
import { openTestDatabase } from "./database.js";

export { cityNamed, TEST_NUMBERS } from "../../src/demo/people.js";

/**
 * The real server on a fresh database and a loopback port, with a clock that tests move.
 * Jobs run only when a test calls `runJobs`, unless `backgroundJobs` is set.
 */
export async function startMarketplace({ env, gateway, backgroundJobs = false } = {}) {
  const settings = readSettings({ RATE_LIMITS: "off", LOG_LEVEL: "error", ...env });
  const database = await openTestDatabase();
  const clock = movableClock();
  const server = await createServer({ settings, database, clock, gateway });
  const url = await server.app.listen({ port: 0, host: "127.0.0.1" });
  if (backgroundJobs) server.jobs.start();
  const sockets = [];

  return {
    ...server,
    ...peopleOf(server),
    ...dealsOf(server),
    ...offersOf(server),
    url,
    clock,
    signedOut: clientFor(server),
    runJobs: server.jobs.runDue,

    /** Moves the clock to a moment, plus `milliseconds`, and runs the jobs that are then due. */
    async goTo(moment, milliseconds = 0) {
      clock.set(+new Date(moment) + milliseconds);
      await server.jobs.runDue();
    },

    async staff() {
      const login = { email: `${randomUUID()}@example.com`, password: randomUUID() };
      const id = await addStaff(server.ctx, login);
      return { id, ...login, ...clientFor(server, id) };
    },

    async connect(person) {
      const authorization = `Bearer ${server.ctx.tokens.issueAccess(person.id)}`;
      const socket = io(url, {
        transports: ["websocket"],
        extraHeaders: { authorization },
        reconnection: false,
        forceNew: true,
      });
      sockets.push(socket);
      await Promise.race([
        once(socket, "connect"),
        once(socket, "connect_error").then(([error]) => Promise.reject(error)),
      ]);
      return socket;
    },

    async close() {
      for (const socket of sockets) socket.close();
      await server.close();
      await database.close();
    },
  };
}
