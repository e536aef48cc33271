import { standingAmount } from "@talent-booking/domain/states/offer";
import { and, eq } from "drizzle-orm";
import { endBidsWhere } from "../bids/ending.js";
import { bids } from "../bids/tables.js";
import { createBooking } from "../bookings/creation.js";
import { makeThreadReadOnly } from "../chat/threads.js";
import { notify } from "../notifications/notify.js";
import { newId } from "../platform/columns.js";
import { transact } from "../platform/context.js";
import { conflict, invalidField } from "../platform/errors.js";
import { requireAct } from "../talent/authority.js";
import { offerNotice } from "./notices.js";
import { lockOfferFor } from "./state.js";
import { scheduleOfferTimer } from "./timers.js";

/** The representative and the rate, which are fixed when the talent side commits. */
async function commitment(ctx, offer) {
  const { repUserId, commissionBp } = offer.counteredAt
    ? offer
    : await requireAct(ctx, offer.talentId);
  return { repUserId, commissionBp };
}

const lastWord = (ctx) => ({ endedByUserId: ctx.user.id, endedAt: ctx.clock.now() });

export function counterOffer(ctx, id, { amount, note }) {
  return transact(ctx, async (ctx) => {
    const { offer, save } = await lockOfferFor(ctx, id, "counter");
    if (amount === offer.amount) throw invalidField("amount", "sameAsOffer");
    const countered = await save({
      counterAmount: amount,
      counterNote: note,
      counteredByUserId: ctx.user.id,
      counteredAt: ctx.clock.now(),
      ...(await commitment(ctx, offer)),
    });
    await scheduleOfferTimer(ctx, countered);
    await notify(ctx, offerNotice(countered, "countered"));
  });
}

function closeOffer(ctx, id, action, eventFor, changes) {
  return transact(ctx, async (ctx) => {
    const { save } = await lockOfferFor(ctx, id, action);
    const offer = await save({ ...changes, ...lastWord(ctx) });
    await makeThreadReadOnly(ctx, offer.threadId);
    await notify(ctx, offerNotice(offer, eventFor(offer)));
  });
}

const declineEvent = ({ counteredAt, declineReason }) =>
  `${counteredAt ? "counter_declined" : "declined"}${declineReason && "_with_note"}`;

export const declineOffer = (ctx, id, { reason }) =>
  closeOffer(ctx, id, "decline", declineEvent, { declineReason: reason });

export const withdrawOffer = (ctx, id) => closeOffer(ctx, id, "withdraw", () => "withdrawn");

export const withdrawCounter = (ctx, id) =>
  closeOffer(ctx, id, "withdraw-counter", () => "counter_withdrawn");

/** Returns the new booking's id. */
export function acceptOffer(ctx, id, { amount }) {
  return transact(ctx, async (ctx) => {
    const { offer, gig, save } = await lockOfferFor(ctx, id, "accept");
    const { organizerId, talentId, currency, threadId } = offer;
    const fee = standingAmount(offer);
    if (amount !== fee) throw conflict("amount_changed", { amount: fee, currency });

    const bookingId = newId();
    const representation = await commitment(ctx, offer);
    // Both come first, or taking the last slot would end this offer and the act's bid with the rest.
    await save({ bookingId, ...representation, ...lastWord(ctx) });
    if (gig) {
      const itsBid = and(eq(bids.gigId, gig.id), eq(bids.talentId, talentId));
      await endBidsWhere(ctx, itsBid, "booked_by_offer");
    }
    return createBooking(ctx, {
      id: bookingId,
      origin: "offer",
      gig,
      event: { ...offer, startAt: offer.eventDate },
      threadId,
      organizerId,
      talentId,
      ...representation,
      fee,
      currency,
    });
  });
}
