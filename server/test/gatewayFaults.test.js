import assert from "node:assert/strict";
import { afterEach, test } from "node:test";
import { DAY, MINUTE } from "@talent-booking/domain/time";
import { clientFor } from "../src/demo/client.js";
import { auditLedger } from "../src/payments/audit.js";
import { createServer } from "../src/server.js";
import { assertHas, assertRefused, statusesOf } from "./support/assertions.js";
import { unreliableGateway } from "./support/unreliableGateway.js";
import { useMarketplace } from "./support/useMarketplace.js";

const gateway = unreliableGateway();
const market = await useMarketplace({ gateway, env: { LOG_LEVEL: "silent" } });
const [organizer, act] = [await market.organizer(), await market.talent()];

const book = (to) => market.book({ organizer, act, to });
const tryPay = ({ id }, key) =>
  organizer.attempt.post(
    `/bookings/${id}/pay`,
    { cardId: organizer.cardId },
    key && { "idempotency-key": key },
  );
const reread = ({ id }) => act.get(`/bookings/${id}`);
const failOn = (target, fault) =>
  (gateway.fault = (operation) => (operation === target ? fault : undefined));

async function recover(after = 15 * MINUTE) {
  gateway.fault = () => undefined;
  await market.goTo(market.clock.now(), after);
}

afterEach(() => recover());

test("paying twice, with one key or two, makes one charge", async () => {
  const [sameKey, twoKeys] = [await book("awaiting_payment"), await book("awaiting_payment")];
  assert.deepEqual(await statusesOf([tryPay(sameKey, "a"), tryPay(sameKey, "a")]), [200, 200]);
  assert.equal((await tryPay(sameKey, "a")).body.status, "confirmed");
  assert.deepEqual(
    await statusesOf([tryPay(twoKeys, "b"), tryPay(twoKeys, "c"), tryPay(twoKeys)]),
    [200, 409, 409],
  );
  for (const { id } of [sameKey, twoKeys])
    assert.deepEqual(gateway.moved(id), [["charge", 105_000]]);
});

for (const fault of ["lost", "unreachable"]) {
  test(`a charge with no answer (${fault}) locks the booking until the gateway is asked again`, async () => {
    const booking = await book("awaiting_payment");
    failOn("charge", fault);
    await assertRefused(tryPay(booking), 409, "payment_in_progress");
    assertHas(await reread(booking), { status: "awaiting_payment", charging: true, actions: [] });
    await assertRefused(tryPay(booking), 409, "payment_in_progress");
    await assertRefused(
      act.attempt.patch(`/bookings/${booking.id}/contract`, { version: 1, fee: 5 }),
      409,
      "payment_in_progress",
    );
    await assertRefused(
      act.attempt.post(`/bookings/${booking.id}/cancel`),
      409,
      "payment_in_progress",
    );

    await recover();
    assert.equal((await reread(booking)).status, "confirmed");
    assert.deepEqual(gateway.moved(booking.id), [["charge", 105_000]]);
  });
}

test("a charge still unanswered at the start confirms the booking rather than letting it lapse", async () => {
  const booking = await book("awaiting_payment");
  gateway.fault = (operation) => (operation === "charge" ? "lost" : undefined);
  await tryPay(booking);
  gateway.fault = () => "unreachable";
  await market.goTo(booking.performanceAt, MINUTE);
  await recover(2 * DAY);
  await recover();
  assert.equal((await reread(booking)).status, "paid_out");
});

test("paying against an edit or a cancellation charges the current invoice, or nothing", async () => {
  const rivals = [
    ({ id }) => act.attempt.patch(`/bookings/${id}/contract`, { version: 1, fee: 200_000 }),
    ({ id }) => act.attempt.post(`/bookings/${id}/cancel`, { refund: 0 }),
  ];
  for (let round = 0; round < 12; round++) {
    const booking = await book("awaiting_payment");
    const calls = [() => tryPay(booking), () => rivals[round % 2](booking)];
    assert.deepEqual(
      await statusesOf((round < 6 ? calls : calls.reverse()).map((call) => call())),
      [200, 409],
    );
    const { invoice } = await reread(booking);
    assert.deepEqual(
      gateway.moved(booking.id),
      invoice.status === "paid" ? [["charge", invoice.total]] : [],
    );
  }
});

test("a cancellation repeated with its key, even at once, succeeds and refunds once", async () => {
  const { id } = await book();
  const cancel = () =>
    organizer.attempt.post(
      `/bookings/${id}/cancel`,
      { refund: 105_000 },
      { "idempotency-key": "d" },
    );
  assert.deepEqual(await statusesOf([cancel(), cancel()]), [200, 200]);
  assert.deepEqual(gateway.moved(id), [
    ["charge", 105_000],
    ["refund", 105_000],
  ]);
});

test("a payout whose answer was lost stays in transit, and is made once", async () => {
  const booking = await book();
  failOn("transfer", "lost");
  await market.goTo(booking.completesAt);
  assert.equal((await reread(booking)).payout.status, "in_transit");
  await recover();
  assert.equal((await reread(booking)).status, "paid_out");
  assert.deepEqual(gateway.moved(booking.id), [
    ["charge", 105_000],
    ["transfer", 100_000],
  ]);
});

test("a refused refund is retried alone, and the invoice says refunded only once it is", async () => {
  const booking = await book();
  failOn("refund", "refused");
  assertHas((await organizer.post(`/bookings/${booking.id}/cancel`, { refund: 105_000 })).invoice, {
    status: "paid",
    refundedAmount: 0,
  });
  await market.runJobs();
  await recover(DAY);
  assertHas((await reread(booking)).invoice, { status: "refunded", refundedAmount: 105_000 });
  assert.deepEqual(await auditLedger(market.ctx), []);
});

test("test money never reaches another gateway, and a test card pays for nothing there", async (t) => {
  const { settings, database } = market.ctx;
  const testServer = await createServer({ settings, database, clock: market.clock });
  t.after(testServer.close);
  const onTestServer = clientFor(testServer, organizer.id);
  const testCard = await onTestServer.post("/me/cards", { number: "4242424242424242" });
  const booking = await book("awaiting_payment");
  await assertRefused(
    organizer.attempt.post(`/bookings/${booking.id}/pay`, { cardId: testCard.id }),
    404,
  );
  await onTestServer.post(`/bookings/${booking.id}/pay`, { cardId: testCard.id });

  await market.goTo(booking.completesAt);
  assert.equal((await reread(booking)).payout.status, "pending");
  assert.deepEqual(gateway.moved(booking.id), []);
});
