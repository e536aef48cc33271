import { splitCharge } from "@talent-booking/domain/settlement";
import { formatMoney } from "@talent-booking/domain/money";
import { settle } from "../payments/settling.js";
import { transact } from "../platform/context.js";
import { invalidField } from "../platform/errors.js";
import { callOff } from "./cancelling.js";
import {
  lockBooking,
  lockBookingWithGig,
  moveBooking,
  requireBookingAction,
  tellParties,
} from "./state.js";
import { countPerformance } from "./trackRecord.js";

/** Takes a locked booking to `performed` by `action`, and releases the award. */
export async function markPerformed(ctx, booking, action, { award = booking.fee, details } = {}) {
  const performed = await moveBooking(ctx, booking, action, { details });
  await countPerformance(ctx, performed);
  await settle(ctx, performed, award);
}

export function confirmPerformed(ctx, id) {
  return transact(ctx, async (ctx) => {
    const booking = await lockBooking(ctx, id);
    await markPerformed(ctx, booking, "confirm-performed");
    await tellParties(ctx, booking, "bookings.performed");
  });
}

/** A party reports a problem, or support puts a hold. Either freezes the money. */
export function disputeBooking(ctx, id, { reason }) {
  const action = ctx.user.role === "support" ? "hold" : "dispute";
  return transact(ctx, async (ctx) => {
    const disputed = await moveBooking(ctx, await lockBooking(ctx, id), action, {
      details: { reason },
    });
    await tellParties(ctx, disputed, "bookings.disputed");
  });
}

export function resolveDispute(ctx, id, { award, reason }) {
  return transact(ctx, async (ctx) => {
    const booking = await lockBookingWithGig(ctx, id);
    requireBookingAction(ctx, booking, "resolve");
    if (award > booking.fee)
      throw invalidField("award", "atMost", {
        max: formatMoney(booking.fee, booking.currency, ctx.language),
      });

    const details = { reason, award, refund: splitCharge({ ...booking, award }).refund };
    if (award > 0) await markPerformed(ctx, booking, "resolve", { award, details });
    else await settle(ctx, await callOff(ctx, booking, "resolve-refund", { details }), 0);
    await tellParties(ctx, booking, "bookings.resolved", details);
  });
}
