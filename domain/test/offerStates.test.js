import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { allowedActions, decide } from "../src/states/machine.js";
import {
  LIVE_OFFER_STATUSES,
  OFFER_ENDINGS,
  offerAt,
  offerTable,
  reminderTime,
  turnOf,
} from "../src/states/offer.js";
import { DAY, HOUR } from "../src/time.js";

const ACTIONS = [...new Set(offerTable.map(({ action }) => action))];
const EXPIRY = 72 * HOUR;

const attempts = fc.array(
  fc.record({
    action: fc.constantFrom(...ACTIONS),
    actor: fc.constantFrom("organizer", "talent", "organizer", "talent", "support", "system"),
    hoursLater: fc.integer({ min: 0, max: 12 }),
  }),
  { maxLength: 30, size: "max" },
);

/** Plays attempts against a new offer, and gives each with the offer before it and the verdict. */
function play(steps, counterLeftBehind) {
  let offer = { status: "sent", expiresAt: new Date(EXPIRY), counterLeftBehind };
  let now = new Date(0);
  return steps.map(({ action, actor, hoursLater }) => {
    now = new Date(+now + hoursLater * HOUR);
    const before = offerAt(offer, now);
    const { to } = decide(offerTable, action, before, actor, now);
    if (to) offer = { ...offer, status: to };
    return { action, actor, now, before, to };
  });
}

const forAnyHistory = (check) =>
  fc.assert(
    fc.property(attempts, fc.boolean(), (steps, leftBehind) => {
      check(play(steps, leftBehind), leftBehind);
    }),
    { seed: 5, numRuns: 1000 },
  );

const made = (history) => history.filter(({ to }) => to);

test("an offer moves at most twice: one counter, by the talent side, and one ending", () => {
  forAnyHistory((history) => {
    const moves = made(history);
    assert.ok(moves.length <= 2);
    if (moves.length === 2) assert.equal(moves[0].to, "countered");
    const counters = moves.filter(({ to }) => to === "countered");
    assert.ok(counters.length <= 1 && counters.every(({ actor }) => actor === "talent"));
  });
});

test("nobody accepts their own amount, and nothing moves after the expiry", () => {
  forAnyHistory((history) => {
    for (const { to, actor, before, now } of made(history)) {
      assert.ok(now < EXPIRY);
      if (to === "accepted") assert.equal(actor, turnOf(before));
    }
  });
});

test("the act takes back only a counter that a former representative left", () => {
  forAnyHistory((history, leftBehind) => {
    for (const { to, actor, before } of made(history))
      if (to === "withdrawn" && actor === "talent")
        assert.ok(leftBehind && before.status === "countered");
  });
});

test("the buttons are exactly the actions that would succeed", () => {
  forAnyHistory((history) => {
    for (const { action, actor, before, now, to } of history)
      assert.equal(allowedActions(offerTable, before, actor, now).includes(action), Boolean(to));
  });
});

test("every reason ends an offer in the same way, countered or not", () => {
  for (const action of Object.values(OFFER_ENDINGS)) {
    const [first, second] = LIVE_OFFER_STATUSES.map(
      (status) => decide(offerTable, action, { status }, "system").to,
    );
    assert.ok(["declined", "withdrawn", "expired"].includes(first));
    assert.equal(second, first);
  }
});

test("the reminder comes with a quarter of the turn left, and no more than a day", () => {
  const [createdAt, expiresAt] = [new Date(0), new Date(7 * DAY)];
  assert.equal(+reminderTime({ createdAt, expiresAt }), 6 * DAY);
  const counteredAt = new Date(7 * DAY - 8 * HOUR);
  assert.equal(+reminderTime({ createdAt, counteredAt, expiresAt }), 7 * DAY - 2 * HOUR);
});
