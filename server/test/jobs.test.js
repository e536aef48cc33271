import assert from "node:assert/strict";
import { after, test } from "node:test";
import { DAY, HOUR } from "@talent-booking/domain/time";
import { movableClock } from "../src/platform/clock.js";
import { transact } from "../src/platform/context.js";
import { bulk, createJobRunner, schedule } from "../src/platform/jobs.js";
import { openTestDatabase } from "./support/database.js";

const database = await openTestDatabase();
after(database.close);
const clock = movableClock();
const ctx = { db: database.db, clock, log: { warn() {}, error: assert.fail }, wakeJobs() {} };

const inAnHour = () => new Date(+clock.now() + HOUR);

test("two runners share jobs, run each once, and catch up after downtime", async () => {
  const ran = [];
  const runners = [1, 2].map(() =>
    createJobRunner(ctx, { count: (_ctx, id) => void ran.push(Number(id)) }),
  );
  const ids = Array.from({ length: 40 }, (_, id) => id);
  await schedule(
    ctx,
    ...ids.map((id) => ({ kind: "count", subjectId: String(id), runAt: inAnHour() })),
  );
  await runners[0].runDue();
  assert.deepEqual(ran, []);
  clock.advance(30 * DAY);
  await Promise.all(runners.map((runner) => runner.runDue()));
  assert.deepEqual(
    ran.sort((a, b) => a - b),
    ids,
  );
});

test("a job that throws is tried again later, and one may name its next run", async () => {
  const outcomes = [() => assert.fail("first try"), inAnHour, () => undefined];
  const runner = createJobRunner(ctx, { flaky: () => outcomes.shift()() });
  await schedule(ctx, { kind: "flaky", subjectId: "a" });
  for (const left of [2, 1, 0]) {
    await runner.runDue();
    assert.equal(outcomes.length, left);
    clock.advance(HOUR);
  }
});

test("a job scheduled again while it runs is not lost, and one from a failed transaction never runs", async () => {
  const ran = [];
  const again = { kind: "again", subjectId: "a" };
  const runner = createJobRunner(ctx, {
    again: async (_ctx, id) => ran.push(id) === 1 && schedule(ctx, again),
  });
  await schedule(ctx, again);
  await assert.rejects(
    transact(ctx, (ctx) =>
      schedule(ctx, { ...again, subjectId: "b" }).then(() => assert.fail("rolled back")),
    ),
  );
  await runner.runDue();
  assert.deepEqual(ran, ["a", "a"]);
});

test("bulk jobs take turns, and a later job does not wait for them", async () => {
  const events = [];
  let announcePaid;
  const paid = new Promise((resolve) => (announcePaid = resolve));
  const runner = createJobRunner(ctx, {
    alert: bulk(async () => {
      events.push("start");
      await paid;
      events.push("end");
    }),
    pay: () => announcePaid(),
  });
  const alerts = Array.from({ length: 20 }, (_, id) => ({ kind: "alert", subjectId: String(id) }));
  await schedule(ctx, ...alerts, { kind: "pay", subjectId: "a", runAt: inAnHour() });
  clock.advance(HOUR);
  await runner.runDue();
  assert.deepEqual(
    events,
    alerts.flatMap(() => ["start", "end"]),
  );
});

test("a started runner picks up a due job by itself", async (t) => {
  let runner;
  const ran = new Promise(
    (resolve) => (runner = createJobRunner(ctx, { ping: (_ctx, id) => resolve(id) })),
  );
  runner.start();
  t.after(runner.stop);
  await schedule(ctx, { kind: "ping", subjectId: "a" });
  assert.equal(await ran, "a");
});
