import Fastify, { LogController } from "fastify";
import { createTokens } from "./accounts/tokens.js";
import { registerApp } from "./app.js";
import { loadGateway } from "./payments/gateways.js";
import { systemClock } from "./platform/clock.js";
import { contextFor } from "./platform/context.js";
import { loadFromFeatures } from "./platform/features.js";
import { answerError } from "./platform/http.js";
import { forgetExpiredKeys } from "./platform/idempotency.js";
import { createJobRunner, schedule } from "./platform/jobs.js";
import { loggerOptions } from "./platform/logging.js";
import { storedSecret } from "./platform/secrets.js";
import { attachSocketAdapter } from "./platform/socketAdapter.js";
import { createSocketServer, registerSockets } from "./sockets.js";

const MAX_BODY_BYTES = 512 * 1024;
const SEND_REQUEST_WITHIN_MS = 120_000;

async function loadJobHandlers() {
  const byFeature = await loadFromFeatures("jobs.js");
  return Object.assign(
    { "keys.forget": forgetExpiredKeys },
    ...byFeature.map(([, handlers]) => handlers),
  );
}

/** Builds the whole server on an open database. It neither listens nor runs jobs until told to. */
export async function createServer({ settings, database, clock = systemClock, gateway }) {
  const app = Fastify({
    logger: loggerOptions(settings),
    // Addresses can hold invitation codes and calendar tokens.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.trustProxy,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: SEND_REQUEST_WITHIN_MS,
    frameworkErrors: answerError,
  });
  const sockets = createSocketServer(app.server);
  const secret = await storedSecret(database.db, "signing");
  const services = {
    settings,
    database,
    db: database.db,
    clock,
    log: app.log,
    sockets,
    secret,
    tokens: createTokens(secret, clock),
    gateway: gateway ?? (await loadGateway(settings, database.db)),
    wakeJobs: () => jobs.wake(),
  };
  const ctx = contextFor(services);
  const jobs = createJobRunner(ctx, await loadJobHandlers());

  const detachAdapter = await attachSocketAdapter(sockets, database);
  await registerSockets(sockets, services);
  await registerApp(app, services);
  app.addHook("preClose", async () => {
    sockets.engine.close();
  });
  await app.ready();
  await schedule(ctx, { kind: "keys.forget", subjectId: "all" });

  /** Finishes requests and jobs under way. The database stays open for its owner to close. */
  async function close() {
    await app.close();
    await jobs.stop();
    await detachAdapter();
  }

  return { app, ctx, jobs, close };
}
