import assert from "node:assert/strict";
import { after, test } from "node:test";
import Fastify from "fastify";
import { answerError } from "../../src/platform/http.js";
import { limitFailures, registerRateLimits, throttle } from "../../src/platform/rateLimits.js";
import { openTestDatabase, postgresUrl } from "../support/database.js";

const database = await openTestDatabase();
after(database.close);

// Counters belong to a database handle, so a copy of the handle stands for another process.
const newProcess = (rateLimits = true) => ({ database: { ...database }, settings: { rateLimits } });
const tooFast = { status: 429, code: "too_fast" };

async function countAllowed(tries, use) {
  let allowed = 0;
  for (let n = 0; n < tries; n += 1) {
    await use(n).then(
      () => (allowed += 1),
      (error) => assert.equal(error.status, 429),
    );
  }
  return allowed;
}

test("a route's limit refuses one caller, says when to return, and spares the others", async () => {
  const app = Fastify().setErrorHandler(answerError);
  registerRateLimits(app, newProcess());
  app.get("/", { config: { rateLimit: { max: 2, seconds: 600 } } }, () => "fine");

  const answers = [await app.inject("/"), await app.inject("/"), await app.inject("/")];
  assert.deepEqual(
    answers.map(({ statusCode }) => statusCode),
    [200, 200, 429],
  );
  assert.equal(answers[2].json().error.code, "too_fast");
  assert.ok(answers[2].headers["retry-after"] > 0);
  assert.equal((await app.inject({ url: "/", remoteAddress: "127.0.0.2" })).statusCode, 200);
});

test("RATE_LIMITS=off refuses nothing", async () => {
  const ctx = newProcess(false);
  assert.equal(
    await countAllowed(5, () => throttle(ctx, { name: "off", max: 1, seconds: 600 }, "a")),
    5,
  );
});

test("only failures use up guesses, and guessing in parallel gains none", async () => {
  const ctx = newProcess();
  const guess = (attempt) =>
    limitFailures(ctx, { name: "guess", max: 3, seconds: 600 }, "a\0b", attempt);
  assert.equal(await countAllowed(10, () => guess(async () => "right")), 10);

  let checked = 0;
  async function wrong() {
    checked += 1;
    throw new Error("wrong");
  }
  await Promise.allSettled(Array.from({ length: 20 }, () => guess(wrong)));
  assert.equal(checked, 3);
  await assert.rejects(
    guess(async () => "right"),
    tooFast,
  );
});

test("processes on one PostgreSQL share their limits", { skip: !postgresUrl }, async () => {
  const both = [newProcess(), newProcess()];
  const spread = (rule) => (n) => throttle(both[n % 2], rule, "a");
  assert.equal(await countAllowed(30, spread({ name: "tight", max: 10, seconds: 600 })), 10);

  const allowed = await countAllowed(1500, spread({ name: "roomy", max: 1000, seconds: 600 }));
  assert.ok(allowed >= 1000 && allowed <= 1020, `${allowed} is within a batch for each process`);
});
