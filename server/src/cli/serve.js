import { isIPv6 } from "node:net";
import { OperatorError } from "../platform/settings.js";
import { withServer } from "./lifetimes.js";
import { answerTasks } from "./tasks.js";

const SHUTDOWN_LIMIT_MS = 20_000;

// npm passes on a Ctrl-C that the terminal has already sent, so a repeat must not cut this short.
const stopSignal = () =>
  new Promise((resolve) => {
    for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, resolve);
  });

async function listen(app, { host, port }) {
  await app.listen({ host, port }).catch((error) => {
    if (error.code !== "EADDRINUSE") throw error;
    throw new OperatorError(`Port ${port} is in use. Stop what is using it, or set PORT.`);
  });
  return `http://${isIPv6(host) ? `[${host}]` : host}:${app.server.address().port}`;
}

/** Serves until told to stop, then finishes the requests and jobs that are under way. */
export const serve = (settings) =>
  withServer(settings, async (server, database) => {
    const stopped = stopSignal();
    database.lock?.answerWith(answerTasks(server.ctx));
    const address = await listen(server.app, settings);
    server.jobs.start();
    console.log(`Talent Booking is running at ${address}`);
    await stopped;
    // A connection that was busy just now would otherwise be kept alive, and the server with it.
    setInterval(() => server.app.server.closeIdleConnections(), 50).unref();
    setTimeout(() => {
      console.error("Work was still under way, and resumes at the next start.");
      process.exit(1);
    }, SHUTDOWN_LIMIT_MS).unref();
  });
