import { cancellationAward, splitCharge } from "@talent-booking/domain/settlement";
import { freeSlot } from "../gigs/slots.js";
import { voidOpenInvoice } from "../payments/invoices.js";
import { settle } from "../payments/settling.js";
import { transact } from "../platform/context.js";
import { conflict, invalidField } from "../platform/errors.js";
import { sideOf } from "../talent/authority.js";
import { currentContract } from "./contractVersions.js";
import {
  lockBooking,
  lockBookingWithGig,
  moveBooking,
  requireBookingAction,
  tellParties,
} from "./state.js";
import { countCancellation } from "./trackRecord.js";

const NOTHING_PAID = { charge: 0, award: 0, refund: 0, platform: 0 };

async function quoteFor(ctx, booking) {
  requireBookingAction(ctx, booking, "cancel");
  if (booking.status !== "confirmed") return NOTHING_PAID;
  const terms = { ...(await currentContract(ctx, booking)), performanceAt: booking.performanceAt };
  return splitCharge({
    ...booking,
    award: cancellationAward(terms, sideOf(ctx.user), ctx.clock.now()),
  });
}

export function quoteCancellation(ctx, id) {
  return transact(ctx, async (ctx) => {
    const booking = await lockBooking(ctx, id);
    return { ...(await quoteFor(ctx, booking)), currency: booking.currency };
  });
}

/** Takes a booking from `lockBookingWithGig` to `cancelled` by `action`, and gives back its slot. */
export async function callOff(ctx, booking, action, options) {
  const cancelled = await moveBooking(ctx, booking, action, options);
  await voidOpenInvoice(ctx, booking);
  if (booking.gig) await freeSlot(ctx, booking.gig);
  return cancelled;
}

export function cancelBooking(ctx, id, { refund, reason }) {
  return transact(ctx, async (ctx) => {
    const booking = await lockBookingWithGig(ctx, id);
    const quote = await quoteFor(ctx, booking);
    const wasPaid = quote.charge > 0;
    if (wasPaid && refund === undefined) throw invalidField("refund", "required");
    if ((refund ?? 0) !== quote.refund)
      throw conflict("quote_changed", { refund: quote.refund, currency: booking.currency });

    const cancelled = await callOff(ctx, booking, "cancel", {
      details: { reason, ...(wasPaid && { award: quote.award, refund }) },
    });
    if (!wasPaid) return tellParties(ctx, cancelled, "bookings.cancelled");
    await countCancellation(ctx, booking, sideOf(ctx.user));
    await settle(ctx, cancelled, quote.award);
    await tellParties(ctx, cancelled, "bookings.cancelled_paid", { award: quote.award, refund });
  });
}

/** Ends an unpaid booking because one of its parties is leaving. */
export function abandonBooking(ctx, id) {
  return transact({ ...ctx, user: null }, async (ctx) => {
    await tellParties(
      ctx,
      await callOff(ctx, await lockBookingWithGig(ctx, id), "abandon"),
      "bookings.abandoned",
    );
  });
}
