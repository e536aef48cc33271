import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { DAY, HOUR } from "@talent-booking/domain/time";
import { eq, sql } from "drizzle-orm";
import { represent } from "../src/demo/representation.js";
import { auditLedger } from "../src/payments/audit.js";
import { ledgerEntries, testGatewayOperations } from "../src/payments/tables.js";
import { assertHas, assertRefused } from "./support/assertions.js";
import { TEST_NUMBERS } from "./support/marketplace.js";
import { useMarketplace } from "./support/useMarketplace.js";

const market = await useMarketplace();
const { db } = market.ctx;
const [organizer, act, agency, staff] = [
  await market.organizer(),
  await market.talent(),
  await market.representative(),
  await market.staff(),
];

const book = (more) => market.book({ organizer, act, ...more });

async function cancel(person, { id }) {
  const { refund } = await person.get(`/bookings/${id}/cancellation-quote`);
  return person.post(`/bookings/${id}/cancel`, { refund });
}

async function perform({ id, performanceAt }) {
  await market.goTo(performanceAt);
  await organizer.post(`/bookings/${id}/confirm-performed`);
  await market.runJobs();
}

const ENDINGS = {
  performed: perform,
  "cancelled late": (booking) =>
    market.goTo(booking.performanceAt, -DAY).then(() => cancel(organizer, booking)),
  "cancelled early": (booking) => cancel(organizer, booking),
  "dropped late by the act": (booking, bookedAct) =>
    market.goTo(booking.performanceAt, -DAY).then(() => cancel(bookedAct, booking)),
  async "awarded 70000 by support"({ id }) {
    await staff.post(`/admin/bookings/${id}/dispute`, { reason: "Short set" });
    await staff.post(`/admin/bookings/${id}/resolve`, { award: 70_000, reason: "One set of two" });
  },
};

describe("the ledger after each ending", () => {
  const cases = [
    [
      100000,
      "USD",
      20,
      "performed",
      "paid_out",
      { charge: 105000, net: 80000, commission: 20000, platform: 5000 },
    ],
    [
      33333,
      "USD",
      12.5,
      "performed",
      "paid_out",
      { charge: 35000, net: 29166, commission: 4167, platform: 1667 },
    ],
    [
      10010,
      "USD",
      15,
      "performed",
      "paid_out",
      { charge: 10511, net: 8508, commission: 1502, platform: 501 },
    ],
    [
      2750,
      "USD",
      10.2,
      "performed",
      "paid_out",
      { charge: 2888, net: 2469, commission: 281, platform: 138 },
    ],
    [
      55555,
      "JPY",
      15,
      "performed",
      "paid_out",
      { charge: 58333, net: 47222, commission: 8333, platform: 2778 },
    ],
    [1, "USD", 50, "performed", "paid_out", { charge: 1, commission: 1 }],
    [
      100000,
      "USD",
      0,
      "cancelled late",
      "cancelled",
      { charge: 105000, refund: 55000, net: 50000 },
    ],
    [
      33333,
      "USD",
      20,
      "cancelled late",
      "cancelled",
      { charge: 35000, refund: 18333, net: 13334, commission: 3333 },
    ],
    [100000, "USD", 20, "cancelled early", "cancelled", { charge: 105000, refund: 105000 }],
    [100000, "USD", 20, "dropped late by the act", "cancelled", { charge: 105000, refund: 105000 }],
    [
      100000,
      "USD",
      20,
      "awarded 70000 by support",
      "paid_out",
      { charge: 105000, refund: 35000, net: 56000, commission: 14000 },
    ],
  ];
  for (const [amount, currency, commissionPct, ending, status, shares] of cases) {
    test(`${amount} ${currency} at ${commissionPct}%, ${ending}`, async () => {
      const bookedAct = commissionPct ? await market.managedAct(agency, { commissionPct }) : act;
      const booking = await book({ act: bookedAct, amount, gigFields: { currency } });
      await ENDINGS[ending](booking, bookedAct);
      await market.runJobs();

      const entries = await db
        .select()
        .from(ledgerEntries)
        .where(eq(ledgerEntries.bookingId, booking.id));
      assert.deepEqual(
        Object.fromEntries(entries.map((entry) => [entry.share, entry.amount])),
        shares,
      );
      const ended = await bookedAct.get(`/bookings/${booking.id}`);
      const { charge, refund = 0, net = 0, commission = 0 } = shares;
      assert.equal(ended.status, status);
      assertHas(ended.invoice, {
        status: refund === charge ? "refunded" : "paid",
        refundedAmount: refund,
      });
      if (refund === charge) assert.equal(ended.payout, null);
      else assertHas(ended.payout, { status: "paid", gross: net + commission, net, commission });
      assert.doesNotMatch(
        JSON.stringify([
          await organizer.get(`/bookings/${booking.id}`),
          await organizer.get("/payouts"),
        ]),
        /commission|"net"|"payout"/i,
      );
    });
  }
});

describe("paying", () => {
  test("a decline keeps the booking and its invoice for a good card", async () => {
    const { id, invoice } = await book({ to: "awaiting_payment" });
    const declined = await organizer.post("/me/cards", { number: TEST_NUMBERS.declinedCard });
    await assertRefused(
      organizer.attempt.post(`/bookings/${id}/pay`, { cardId: declined.id }),
      402,
      "card_declined",
    );
    assertHas(await organizer.get(`/bookings/${id}`), {
      status: "awaiting_payment",
      invoice,
      actions: ["edit", "pay", "cancel"],
    });
    const paid = await organizer.post(`/bookings/${id}/pay`, { cardId: organizer.cardId });
    assertHas(paid.invoice, { number: invoice.number, status: "paid", cardLast4: "4242" });
  });

  test("only test numbers are taken, and only the payer's own card and the invoice shown", async () => {
    assert.match(
      (
        await assertRefused(
          organizer.attempt.post("/me/cards", { number: "5555 5555 5555 4444" }),
          400,
        )
      ).fields.number,
      /Test payments/,
    );
    await assertRefused(
      act.attempt.put(`/talent/${act.talentId}/payout-account`, { accountNumber: "12345678" }),
      400,
    );
    const { id } = await book({ to: "awaiting_payment" });
    await assertRefused(
      organizer.attempt.post(`/bookings/${id}/pay`, { cardId: (await market.organizer()).cardId }),
      404,
    );
    await assertRefused(
      organizer.attempt.post(`/bookings/${id}/pay`, { cardId: organizer.cardId, invoiceId: id }),
      409,
      "invoice_changed",
    );
  });
});

describe("cancelling", () => {
  test("a quote that has changed must be confirmed again, and the start ends cancelling", async () => {
    const { id, freeCancellationUntil, performanceAt } = await book();
    const { refund } = await organizer.get(`/bookings/${id}/cancellation-quote`);
    market.clock.set(+new Date(freeCancellationUntil) + 1);
    await assertRefused(organizer.attempt.post(`/bookings/${id}/cancel`, {}), 400);
    assert.match(
      (
        await assertRefused(
          organizer.attempt.post(`/bookings/${id}/cancel`, { refund }),
          409,
          "quote_changed",
        )
      ).message,
      /\$550/,
    );
    market.clock.set(performanceAt);
    await assertRefused(
      act.attempt.post(`/bookings/${id}/cancel`, { refund }),
      409,
      "too_late_to_cancel",
    );
  });

  test("track records count performances and paid cancellations only", async () => {
    const [fresh, host] = [await market.talent(), await market.organizer()];
    await cancel(fresh, await book({ act: fresh, organizer: host, to: "draft" }));
    await cancel(fresh, await book({ act: fresh, organizer: host }));
    const { id, completesAt } = await book({ act: fresh, organizer: host });
    await market.goTo(completesAt);
    const { talent, organizer: shown } = await host.get(`/bookings/${id}`);
    assert.deepEqual(
      [talent.performedCount, talent.cancelledCount, shown.paidCount, shown.cancelledCount],
      [1, 1, 1, 0],
    );
  });
});

describe("completing and disputing", () => {
  test("nothing is confirmed or reported before the start; 48 hours after it the booking completes", async () => {
    const { id, performanceAt } = await book();
    await assertRefused(
      organizer.attempt.post(`/bookings/${id}/confirm-performed`),
      409,
      "event_not_started",
    );
    await assertRefused(
      act.attempt.post(`/bookings/${id}/dispute`, { reason: "Early" }),
      409,
      "event_not_started",
    );
    await market.goTo(performanceAt, 47.9 * HOUR);
    await assertRefused(act.attempt.post(`/bookings/${id}/confirm-performed`), 403);
    assert.equal((await act.get(`/bookings/${id}`)).status, "confirmed");

    market.clock.advance(0.1 * HOUR);
    await assertRefused(
      organizer.attempt.post(`/bookings/${id}/dispute`, { reason: "Late" }),
      409,
      "already_completed",
    );
    await market.runJobs();
    assert.equal((await act.get(`/bookings/${id}`)).status, "paid_out");
  });

  test("a reported problem freezes the payout until support resolves it", async () => {
    const { id, performanceAt } = await book();
    await market.goTo(performanceAt);
    await organizer.post(`/bookings/${id}/dispute`, { reason: "Nobody came" });
    await market.goTo(performanceAt, 30 * DAY);
    assertHas(await act.get(`/bookings/${id}`), {
      status: "disputed",
      turn: "support",
      payout: null,
      actions: [],
    });
    await assertRefused(
      staff.attempt.post(`/admin/bookings/${id}/resolve`, { award: 100_001, reason: "Too much" }),
      400,
    );
    const resolved = await staff.post(`/admin/bookings/${id}/resolve`, {
      award: 0,
      reason: "No show",
    });
    assert.deepEqual([resolved.status, resolved.invoice.status], ["cancelled", "refunded"]);
    await assertRefused(
      staff.attempt.post(`/admin/bookings/${id}/resolve`, { award: 1, reason: "Again" }),
      409,
    );
  });

  test("a dispute that races the payout is held or refused, never both", async () => {
    for (let round = 0; round < 6; round++) {
      const { id, performanceAt } = await book();
      await market.goTo(performanceAt);
      const [held, confirmed] = await Promise.all([
        staff.attempt.post(`/admin/bookings/${id}/dispute`, { reason: "Complaint" }),
        organizer.attempt.post(`/bookings/${id}/confirm-performed`),
      ]);
      assert.deepEqual([held.status, confirmed.status].sort(), [200, 409]);
      await market.runJobs();
      assert.equal(
        (await act.get(`/bookings/${id}`)).status,
        held.status === 200 ? "disputed" : "paid_out",
      );
    }
  });
});

describe("payout accounts", () => {
  test("a payout waits for an account, fails on a bad one and is paid on a good one; commission goes alone", async () => {
    const managed = await market.managedAct(agency, { account: null });
    const booking = await book({ act: managed });
    const stateAfter = async (accountNumber) => {
      if (accountNumber)
        await agency.put(`/talent/${managed.talentId}/payout-account`, { accountNumber });
      await market.runJobs();
      const { status, payout } = await agency.get(`/bookings/${booking.id}`);
      return [status, payout.status, payout.commissionStatus];
    };
    await perform(booking);
    assert.deepEqual(await stateAfter(), ["performed", "pending", "paid"]);
    assert.deepEqual(await stateAfter(TEST_NUMBERS.failingAccount), [
      "performed",
      "failed",
      "paid",
    ]);
    assert.deepEqual(await stateAfter(TEST_NUMBERS.account), ["paid_out", "paid", "paid"]);
    const prompts = (await agency.get("/notifications")).items
      .filter(({ subject }) => subject.id === booking.id)
      .map(({ kind }) => kind);
    assert.ok(prompts.includes("payments.account_needed") && prompts.includes("payments.failed"));
  });

  test("the list of accounts holds only one's own, and marks a failed one until it is replaced", async () => {
    const agent = await market.representative();
    const failing = await market.managedAct(agent, { account: TEST_NUMBERS.failingAccount });
    const stranger = await market.talent();
    const marks = async (person) =>
      Object.fromEntries(
        (await person.get("/me/payout-accounts")).items.map((row) => [row.holderId, row.hasFailed]),
      );
    await perform(await book({ act: failing }));
    assert.deepEqual(await marks(agent), { [agent.id]: false, [failing.talentId]: true });
    assert.deepEqual(await marks(stranger), { [stranger.talentId]: false });

    const accountNumber = TEST_NUMBERS.account;
    await agent.put(`/talent/${failing.talentId}/payout-account`, { accountNumber });
    assert.deepEqual(await marks(agent), { [agent.id]: false, [failing.talentId]: false });
  });

  test("an account set by the representative of an owned act waits for its owner", async () => {
    const owner = await market.talent({ account: null });
    await represent(agency, owner, 10);
    const path = `/talent/${owner.talentId}/payout-account`;
    const replaced = await agency.put(path, { accountNumber: TEST_NUMBERS.failingAccount });
    const proposed = await agency.put(path, { accountNumber: TEST_NUMBERS.account });
    const booking = await book({ act: owner });
    await perform(booking);
    assert.equal((await owner.get(`/bookings/${booking.id}`)).payout.status, "pending");

    await assertRefused(
      agency.attempt.post(`${path}/answer`, { accountId: proposed.id, approve: true }),
      403,
    );
    await assertRefused(
      owner.attempt.post(`${path}/answer`, { accountId: replaced.id, approve: true }),
      409,
    );
    await owner.post(`${path}/answer`, { accountId: proposed.id, approve: true });
    await market.runJobs();
    assertHas((await owner.get(`/bookings/${booking.id}`)).payout, { status: "paid", net: 90_000 });
  });
});

describe("the audit", () => {
  test("the database refuses to rewrite the ledger or overdraw an escrow", async () => {
    const { id } = await book();
    const causedBy = (pattern) => (error) => pattern.test((error.cause ?? error).message);
    await assert.rejects(db.delete(ledgerEntries), causedBy(/append-only/));
    const overdraft = {
      bookingId: id,
      share: "net",
      fromAccount: "escrow",
      toAccount: "talent",
      amount: 105_001,
      currency: "USD",
      at: new Date(),
    };
    await assert.rejects(db.insert(ledgerEntries).values(overdraft), causedBy(/negative/));
  });

  test("it is clean after all of the above, and names a booking whose money is off", async () => {
    const [short, stray] = [await book(), await book()];
    assert.deepEqual(await auditLedger(market.ctx), []);
    await db
      .update(testGatewayOperations)
      .set({ amount: 1 })
      .where(sql`key like ${`${short.id}%`}`);
    await db.insert(ledgerEntries).values({
      bookingId: stray.id,
      share: "net",
      fromAccount: "escrow",
      toAccount: "talent",
      amount: 5,
      currency: "USD",
      at: new Date(),
    });
    const [first, second, ...others] = await auditLedger(market.ctx);
    assert.match(first, new RegExp(`${short.id}: gateway`));
    assert.match(second, new RegExp(`${stray.id}: ledger`));
    assert.deepEqual(others, []);
  });
});
