import { reminderTime, turnOf } from "@talent-booking/domain/states/offer";
import { notify } from "../notifications/notify.js";
import { transact } from "../platform/context.js";
import { schedule } from "../platform/jobs.js";
import { expireOfferIfDue } from "./ending.js";
import { offerNotice } from "./notices.js";
import { lockOffer } from "./state.js";

export const scheduleOfferTimer = (ctx, offer) =>
  schedule(ctx, { kind: "offers.timer", subjectId: offer.id, runAt: reminderTime(offer) });

/** Reminds the side whose turn it is, then comes back to expire the offer. */
export function runOfferTimer(ctx, id) {
  return transact(ctx, async (ctx) => {
    const offer = await lockOffer(ctx, id);
    const turn = turnOf(offer);
    if (!turn) return expireOfferIfDue(ctx, id);
    if (ctx.clock.now() < reminderTime(offer)) return reminderTime(offer);
    const { organizerId, talentId } = offer;
    const to = turn === "organizer" ? { organizerId } : { talentId };
    await notify(ctx, { ...offerNotice(offer, "expiring", to), once: turn });
    return offer.expiresAt;
  });
}
