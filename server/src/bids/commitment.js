import { scoreMatch } from "@talent-booking/domain/matching";
import { formatMoney } from "@talent-booking/domain/money";
import { highestBid } from "@talent-booking/domain/schemas/bids";
import { gigNotice } from "../gigs/state.js";
import { invalidField } from "../platform/errors.js";

/** The columns set whenever the talent side commits to an amount. */
export function commitment(ctx, act, gig, amount) {
  if (amount > highestBid(gig)) {
    throw invalidField("amount", "bidTooHigh", {
      max: formatMoney(highestBid(gig), gig.currency, ctx.language),
    });
  }
  const { score, distanceKm } = scoreMatch(act, gig);
  return {
    amount,
    score,
    distanceKm,
    placedByUserId: ctx.user.id,
    repUserId: act.repUserId,
    commissionBp: act.commissionBp,
  };
}

/** For both sides, so that an act's owner hears what its representative does. */
export const bidNotice = (kind, { gig, talentId, stageName, amount, note }) =>
  gigNotice(
    gig,
    kind,
    { organizerId: gig.organizerId, talentId },
    { act: stageName, amount, note },
  );
