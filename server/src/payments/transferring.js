import { HOUR } from "@talent-booking/domain/time";
import { and, eq } from "drizzle-orm";
import {
  bookingNotice,
  lockBooking,
  moveBooking,
  systemMay,
  tookEffect,
} from "../bookings/state.js";
import { announce, notify } from "../notifications/notify.js";
import { contextFor, transact } from "../platform/context.js";
import { schedule } from "../platform/jobs.js";
import { firstRow } from "../platform/statements.js";
import { getPayoutAccounts } from "./accounts.js";
import { transferIsOwed } from "./conditions.js";
import { carryOut, gatewayNamed } from "./gateways.js";
import { markInvoiceRefunded } from "./invoices.js";
import { transferKey } from "./keys.js";
import { postToLedger } from "./ledger.js";
import { transferJob } from "./settling.js";
import { transfers } from "./tables.js";

const findTransfer = firstRow(({ db }, { key }) =>
  db.select().from(transfers).where(eq(transfers.key, key)),
);

const updateRow = firstRow(({ db }, { key, ...changes }) =>
  db.update(transfers).set(changes).where(eq(transfers.key, key)).returning(),
);

const updateTransfer = (ctx, { key }, changes) => updateRow(ctx, { key, ...changes });

/** A transfer changes only under its booking's lock. */
function withLockedTransfer(ctx, { key, bookingId }, work) {
  return transact(ctx, async (ctx) => {
    const booking = await lockBooking(ctx, bookingId);
    return work(ctx, await findTransfer(ctx, { key }), booking);
  });
}

async function tellHolder(ctx, booking, { share, holderId, amount }, event, once) {
  const notice = bookingNotice(booking, `payments.${event}`, { amount });
  const to = share === "net" ? { talentId: holderId } : { userId: holderId };
  // A representative who has left the act can still open Payments, but not the booking.
  const subject = share === "commission" ? { type: "payments", id: booking.id } : notice.subject;
  await notify(ctx, { ...notice, to, subject, once: `${share} ${once}` });
  await announce(ctx, booking);
}

/** Records the attempt and returns the transfer, or nothing if there is nowhere new to send it. */
async function beginTransfer(ctx, transfer, booking) {
  if (transfer.status === "paid") return null;
  if (transfer.status === "in_transit") return transfer;
  if (transfer.share === "refund" || transfer.amount === 0)
    return updateTransfer(ctx, transfer, { status: "in_transit" });

  const { current: account } = await getPayoutAccounts(ctx, transfer.holderId, transfer.gateway);
  if (!account) await tellHolder(ctx, booking, transfer, "account_needed");
  if (!account || account.id === transfer.accountId) return null;
  return updateTransfer(ctx, transfer, {
    status: "in_transit",
    destination: account.token,
    accountId: account.id,
  });
}

function askGateway(ctx, { key, gateway, share, amount, currency, destination }) {
  if (amount === 0) return { status: "succeeded", ref: null };
  const [operation, target] =
    share === "refund"
      ? ["refund", { chargeRef: destination }]
      : ["transfer", { accountToken: destination }];
  return carryOut(gatewayNamed(ctx, gateway), operation, { key, amount, currency, ...target });
}

async function recordPaid(ctx, transfer, booking, ref) {
  await updateTransfer(ctx, transfer, { status: "paid", ref, paidAt: ctx.clock.now() });
  await postToLedger(ctx, booking, transfer.share, transfer.amount);
  if (transfer.share === "refund") await markInvoiceRefunded(ctx, booking, transfer.amount);
  if (transfer.share === "net" && systemMay(ctx, booking, "pay-out"))
    await moveBooking(ctx, booking, "pay-out");
  await tellHolder(ctx, booking, transfer, `${transfer.share}_paid`);
}

async function recordFailure(ctx, transfer, booking) {
  await updateTransfer(ctx, transfer, { status: "failed" });
  await tellHolder(
    ctx,
    booking,
    transfer,
    transfer.share === "refund" ? "refund_delayed" : "failed",
    transfer.accountId,
  );
}

/** Sends one share, and returns when to try again, if at all. */
export async function sendTransfer(ctx, key) {
  const owed = await findTransfer(ctx, { key });
  const attempt = owed && (await withLockedTransfer(ctx, owed, beginTransfer));
  if (!attempt) return undefined;

  const { status, ref } = await askGateway(ctx, attempt);
  await withLockedTransfer(ctx, attempt, async (ctx, transfer, booking) => {
    if (transfer.status === "paid") return;
    if (status === "succeeded") await recordPaid(ctx, transfer, booking, ref);
    else if (transfer.accountId === attempt.accountId) await recordFailure(ctx, transfer, booking);
  });
  if (status === "succeeded") return undefined;
  // Nobody can fix a refund, so it is tried again. A payout looks at once for an account saved meanwhile.
  return new Date(+ctx.clock.now() + (attempt.share === "refund" ? HOUR : 0));
}

export async function retryTransfersTo(ctx, holderId) {
  const owed = await ctx.db
    .select({ key: transfers.key })
    .from(transfers)
    .where(and(eq(transfers.holderId, holderId), transferIsOwed));
  await schedule(ctx, ...owed.map(transferJob));
}

/** Wraps a command that may settle a booking, so that its answer already shows the refund. */
export const thenRefund = (command) => async (ctx, bookingId, input) => {
  await command(ctx, bookingId, input).catch(async (error) => {
    if (error.code !== "wrong_state" || !(await tookEffect(ctx, bookingId))) throw error;
  });
  await sendTransfer(contextFor(ctx), transferKey(bookingId, "refund")).catch((err) =>
    ctx.log.warn({ err, bookingId }, "no answer to a refund; a job will ask again"),
  );
};
