import { createHash } from "node:crypto";
import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";
import { Refusal } from "./errors.js";

// A rule is { name, max, seconds }: at most `max` uses by one key in that many seconds.
const EVERY_REQUEST = { name: "request", max: 12_000, seconds: 60 };

// A generous rule is counted in memory and reported to the other processes in batches.
const batchOf = ({ max }) => Math.ceil(max / 100);

const countersByDatabase = new WeakMap();

function createCounters({ pool }, { name, max, seconds }) {
  const options = { keyPrefix: name, points: max, duration: seconds };
  const shared =
    pool &&
    new RateLimiterPostgres({
      ...options,
      storeClient: pool,
      schemaName: "runtime",
      tableName: "rate_limits",
      tableCreated: true,
      insuranceLimiter: new RateLimiterMemory(options),
    });
  return { local: new RateLimiterMemory(options), shared };
}

function countersFor(database, rule) {
  if (!countersByDatabase.has(database)) countersByDatabase.set(database, new Map());
  const byName = countersByDatabase.get(database);
  if (!byName.has(rule.name)) byName.set(rule.name, createCounters(database, rule));
  return byName.get(rule.name);
}

function refuse(outcome) {
  if (!(outcome instanceof RateLimiterRes)) throw outcome;
  const retryAfter = Math.ceil(outcome.msBeforeNext / 1000);
  throw Object.assign(new Refusal(429, "too_fast"), { retryAfter });
}

// Keys hold addresses and typed text, which have no place in a table or a size limit.
const digest = (key) => createHash("sha256").update(key).digest("base64url");

/** Counts one use, and refuses it past the rule's limit. Call it outside transactions. */
export async function throttle({ database, settings }, rule, key) {
  if (!settings.rateLimits) return;
  const { local, shared } = countersFor(database, rule);
  const { consumedPoints } = await local.consume(key).catch(refuse);
  const batch = batchOf(rule);
  if (!shared || consumedPoints % batch !== 0) return;
  await shared.consume(digest(key), batch).catch(async (outcome) => {
    await local.penalty(key, rule.max);
    refuse(outcome);
  });
}

/**
 * Runs `attempt` unless it has already thrown `rule.max` times for this key. Attempts count while
 * they run, so guessing in parallel gains nothing. Call it outside transactions.
 */
export async function limitFailures({ database, settings }, rule, key, attempt) {
  if (!settings.rateLimits) return attempt();
  const { local, shared } = countersFor(database, rule);
  const counter = shared ?? local;
  const id = digest(key);
  await counter.consume(id).catch(async (outcome) => {
    await counter.reward(id);
    refuse(outcome);
  });
  const result = await attempt();
  await counter.reward(id);
  return result;
}

/** A route adds a tighter limit of its own with `config: { rateLimit: { max, seconds } }`. */
export function registerRateLimits(app, services) {
  app.addHook("onRequest", async (request) => {
    const caller = request.ctx?.user?.id ?? request.ip;
    const { method, url, config } = request.routeOptions;
    await throttle(services, EVERY_REQUEST, caller);
    if (config.rateLimit) {
      await throttle(services, { name: `${method} ${url}`, ...config.rateLimit }, caller);
    }
  });
  app.addHook("onError", async (_request, reply, error) => {
    if (error.retryAfter) reply.header("retry-after", error.retryAfter);
  });
}
