import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { BOOKING_STATUSES, bookingTable } from "../src/states/booking.js";
import { allowedActions, decide } from "../src/states/machine.js";
import { HOUR } from "../src/time.js";

const SEEDED = { seed: 11, numRuns: 1000 };
const ACTIONS = [...new Set(bookingTable.map(({ action }) => action))];
const actors = fc.constantFrom("organizer", "talent", "support", "system");
const hours = fc.integer({ min: -100, max: 100 }).map((count) => new Date(count * HOUR));
const draft = {
  status: "draft",
  performanceAt: new Date(0),
  endAt: new Date(4 * HOUR),
  signedSides: [],
  charging: false,
};

test("the actions on offer are exactly those that would be allowed", () => {
  const states = fc.record({
    status: fc.constantFrom(...BOOKING_STATUSES),
    charging: fc.boolean(),
    signedSides: fc.subarray(["organizer", "talent"]),
  });
  fc.assert(
    fc.property(states, actors, hours, (state, actor, now) => {
      const booking = { ...draft, ...state };
      const allowed = ACTIONS.filter(
        (action) => !decide(bookingTable, action, booking, actor, now).refusal,
      );
      assert.deepEqual(allowedActions(bookingTable, booking, actor, now).sort(), allowed.sort());
    }),
    SEEDED,
  );
});

test("no run of actions reaches a payout without payment, unlocks paid terms, or leaves a final status", () => {
  fc.assert(
    fc.property(
      fc.array(fc.tuple(actors, hours, fc.nat()), { minLength: 20, maxLength: 60 }),
      (moves) => {
        const path = ["draft"];
        for (const [actor, now, pick] of moves) {
          const booking = { ...draft, status: path.at(-1) };
          const actions = allowedActions(bookingTable, booking, actor, now);
          if (["paid_out", "cancelled"].includes(booking.status)) assert.deepEqual(actions, []);
          if (path.includes("confirmed"))
            assert.ok(!actions.includes("edit") && !actions.includes("pay"));
          if (actions.length > 0)
            path.push(decide(bookingTable, actions[pick % actions.length], booking, actor, now).to);
        }
        if (path.includes("performed"))
          assert.ok(path.includes("awaiting_payment") && path.includes("confirmed"));
      },
    ),
    SEEDED,
  );
});
