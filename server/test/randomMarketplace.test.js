import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY, HOUR } from "@talent-booking/domain/time";
import fc from "fast-check";
import { auditLedger } from "../src/payments/audit.js";
import { TEST_NUMBERS } from "./support/marketplace.js";
import { unreliableGateway } from "./support/unreliableGateway.js";
import { useMarketplace } from "./support/useMarketplace.js";

const SEEDS = [1, 2, 3];
const ROUNDS = 110;
const AT_ONCE = 3;
const FAULTS = ["lost", "unreachable", "refused", ...Array(7).fill(undefined)];

const gateway = unreliableGateway();
const market = await useMarketplace({ gateway, env: { LOG_LEVEL: "silent" } });
const [staff, agency] = [await market.staff(), await market.representative({ account: null })];
const organizers = [await market.organizer(), await market.organizer()];
const acts = [
  await market.talent(),
  await market.talent({ account: null }),
  await market.managedAct(agency, { commissionPct: 12.5 }),
  await market.managedAct(agency, { commissionPct: 50, account: TEST_NUMBERS.failingAccount }),
];
const everyone = [...organizers, ...acts, staff];
const deals = [];
const endings = new Set();

function dice(seed) {
  const rolls = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 20_000 });
  const below = (limit) => rolls.pop() % limit;
  return { below, pick: (options) => options[below(options.length)] };
}

/** Every action, whether or not it is this user's to take or the booking's moment for it. */
function actionsOn({ id, contractVersion: version, fee }, { below }) {
  const path = `/bookings/${id}`;
  return {
    send: (user) => user.attempt.post(`${path}/send`),
    sign: (user) => user.attempt.post(`${path}/sign`, { version, name: "Sam", agreed: true }),
    edit: (user) =>
      user.attempt.patch(`${path}/contract`, {
        version,
        fee: 1 + below(200_000),
        cancelFeePct: below(101),
        cancelWindowHours: below(200),
      }),
    pay: (user) =>
      user.attempt.post(
        `${path}/pay`,
        { cardId: user.cardId ?? id },
        { "idempotency-key": String(below(3)) },
      ),
    cancel: async (user) =>
      user.attempt.post(`${path}/cancel`, {
        refund: (await user.attempt.get(`${path}/cancellation-quote`)).body.refund,
      }),
    "confirm-performed": (user) => user.attempt.post(`${path}/confirm-performed`),
    dispute: (user) => user.attempt.post(`${path}/dispute`, { reason: "A problem" }),
    hold: (user) => user.attempt.post(`/admin${path}/dispute`, { reason: "A complaint" }),
    resolve: (user) =>
      user.attempt.post(`/admin${path}/resolve`, {
        award: [0, fee, below(fee)][below(3)],
        reason: "Decided",
      }),
  };
}

async function actAtRandom(die) {
  const { below, pick } = die;
  const { id, organizer, act } = pick(deals.slice(-4));
  // Mostly an action that the booking offers, so that deals get far enough to move money.
  const isBlind = below(5) === 0;
  const user = pick(isBlind ? everyone : [organizer, organizer, act, staff]);
  const booking = await (isBlind ? staff : user).get(`/bookings/${id}`);
  const actions = actionsOn(booking, die);
  const offered = booking.actions.filter(
    (name) => name in actions && (!["edit", "cancel", "hold"].includes(name) || below(4) === 0),
  );
  const name = pick(isBlind ? Object.keys(actions) : offered);
  if (!name) return;
  const { status, body } = await actions[name](user);
  assert.ok(status < 500, `${name}: ${JSON.stringify(body)}`);
}

async function playRound(die) {
  const { below, pick } = die;
  if (deals.length === 0 || below(6) === 0) {
    const deal = { organizer: pick(organizers), act: pick(acts) };
    const { id } = await market.book({
      ...deal,
      amount: 1 + below(200_000),
      gigFields: { inDays: 1 + below(3) },
      to: pick(["draft", "awaiting_payment", "awaiting_payment"]),
    });
    deals.push({ id, ...deal });
  }
  if (below(12) === 0) {
    const act = pick(acts);
    await act.put(`/talent/${act.talentId}/payout-account`, {
      accountNumber: pick([TEST_NUMBERS.account, TEST_NUMBERS.failingAccount]),
    });
  }
  market.clock.advance(below(8) * HOUR);
  await Promise.all([
    ...Array.from({ length: AT_ONCE }, () => actAtRandom(die)),
    below(2) && market.runJobs(),
  ]);
}

/** Mends the gateway and every account, settles disputes, and lets all bookings run their course. */
async function settleEverything() {
  gateway.fault = () => undefined;
  await agency.put("/me/payout-account", { accountNumber: TEST_NUMBERS.account });
  for (const { id } of deals)
    await staff.attempt.post(`/admin/bookings/${id}/resolve`, { award: 1, reason: "Closing" });
  for (let pass = 0; pass < 2; pass++) {
    for (const act of acts)
      await act.put(`/talent/${act.talentId}/payout-account`, {
        accountNumber: TEST_NUMBERS.account,
      });
    await market.goTo(market.clock.now(), 10 * DAY);
  }
}

for (const seed of SEEDS) {
  test(`random actions, times and gateway faults leave the books exact (seed ${seed})`, async () => {
    const die = dice(seed);
    gateway.fault = () => die.pick(FAULTS);
    for (let round = 0; round < ROUNDS; round++) await playRound(die);
    gateway.fault = () => undefined;
    assert.deepEqual(await auditLedger(market.ctx), []);

    await settleEverything();
    assert.deepEqual(await auditLedger(market.ctx), []);
    for (const { id } of deals) {
      const { status, money } = await staff.get(`/bookings/${id}`);
      const [charge, ...sent] = gateway.moved(id);
      endings.add(`${status}, ${charge ? "paid" : "unpaid"}`);
      if (!charge) continue;
      assert.deepEqual(charge, ["charge", money.charge]);
      assert.ok(sent.every(([operation]) => operation !== "charge"));
      assert.equal(
        sent.reduce((total, [, amount]) => total + amount, money.platform),
        money.charge,
      );
    }
  });
}

// Actions race, so which endings one seed reaches depends on timing.
test("the random deals ended in every possible way, and in no other", () => {
  assert.deepEqual([...endings].sort(), ["cancelled, paid", "cancelled, unpaid", "paid_out, paid"]);
});
