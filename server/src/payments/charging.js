import { splitCharge } from "@talent-booking/domain/settlement";
import {
  bookingNotice,
  lockBooking,
  moveBooking,
  requireBookingAction,
  tellParties,
  updateBooking,
} from "../bookings/state.js";
import { announce, notify } from "../notifications/notify.js";
import { transact } from "../platform/context.js";
import { conflict, found, Refusal } from "../platform/errors.js";
import { schedule } from "../platform/jobs.js";
import { listCards } from "./cards.js";
import { chargesOf, findCharge, insertCharge, storeOutcome } from "./chargeRows.js";
import { carryOut, gatewayNamed } from "./gateways.js";
import { markInvoicePaid } from "./invoices.js";
import { chargeKey } from "./keys.js";
import { postToLedger } from "./ledger.js";

const RECHECK_AFTER_MS = 2000;

/** Records the attempt, and the job that finishes it should this process not. */
function beginCharge(ctx, bookingId, { cardId, invoiceId }) {
  return transact(ctx, async (ctx) => {
    const booking = await lockBooking(ctx, bookingId);
    const earlier = await chargesOf(ctx, { bookingId });
    const repeated = earlier.find(
      ({ status, requestKey }) => status !== "failed" && requestKey === ctx.requestKey,
    );
    if (repeated) return repeated;

    requireBookingAction(ctx, booking, "pay");
    if (invoiceId && invoiceId !== booking.invoiceId) throw conflict("invoice_changed");
    const card = (await listCards(ctx)).find(({ id }) => id === cardId);
    const charge = await insertCharge(ctx, {
      key: chargeKey(booking, earlier.length + 1),
      bookingId,
      invoiceId: booking.invoiceId,
      requestKey: ctx.requestKey,
      gateway: found(card).gateway,
      cardToken: card.token,
      cardLast4: card.last4,
      amount: splitCharge({ fee: booking.fee }).charge,
      currency: booking.currency,
      createdAt: ctx.clock.now(),
    });
    await updateBooking(ctx, booking, { charging: true });
    await schedule(ctx, {
      kind: "payments.charge",
      subjectId: charge.key,
      runAt: new Date(+ctx.clock.now() + RECHECK_AFTER_MS),
    });
    return charge;
  });
}

function recordCharge(ctx, charge, { status, ref }) {
  return transact(ctx, async (ctx) => {
    const booking = await lockBooking(ctx, charge.bookingId);
    if (!(await storeOutcome(ctx, { key: charge.key, status, ref }))) return;

    if (status === "failed") {
      await updateBooking(ctx, booking, { charging: false });
      await notify(ctx, {
        ...bookingNotice(booking, "payments.declined"),
        to: { organizerId: booking.organizerId },
      });
      return announce(ctx, booking);
    }
    await markInvoicePaid(ctx, charge, ref);
    await postToLedger(ctx, booking, "charge", charge.amount);
    await moveBooking(ctx, booking, "secure", {
      side: "system",
      changes: { charging: false },
      details: { amount: charge.amount },
    });
    await tellParties(ctx, booking, "payments.secured");
  });
}

async function completeCharge(ctx, charge) {
  const { key, cardToken, amount, currency } = charge;
  const outcome = await carryOut(gatewayNamed(ctx, charge.gateway), "charge", {
    key,
    cardToken,
    amount,
    currency,
  });
  await recordCharge(ctx, charge, outcome);
  return outcome;
}

export async function payBooking(ctx, bookingId, payment) {
  const charge = await beginCharge(ctx, bookingId, payment);
  const outcome = await completeCharge(ctx, charge).catch((err) => {
    ctx.log.warn({ err, key: charge.key }, "no answer to a charge; a job will ask again");
    throw conflict("payment_in_progress");
  });
  if (outcome.status === "failed")
    throw new Refusal(402, outcome.reason ? "card_declined_because" : "card_declined", {
      reason: outcome.reason,
    });
}

export async function recheckCharge(ctx, key) {
  const charge = await findCharge(ctx, { key });
  if (charge.status === "pending") await completeCharge(ctx, charge);
}
