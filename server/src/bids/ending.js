import { bidTable } from "@talent-booking/domain/states/bid";
import { decide } from "@talent-booking/domain/states/machine";
import { and, eq, inArray } from "drizzle-orm";
import { gigNotice } from "../gigs/state.js";
import { gigs } from "../gigs/tables.js";
import { announce, notify } from "../notifications/notify.js";
import { statement } from "../platform/statements.js";
import { bidIsPending } from "./conditions.js";
import { bids } from "./tables.js";

const ACTION_BY_REASON = {
  filled: "decline",
  gig_changed: "expire",
  gig_cancelled: "expire",
  gig_started: "expire",
  booked_by_offer: "withdraw",
  act_left: "withdraw",
};

/** Ends the pending bids that meet `where`, for one of `BID_END_REASONS`, and returns them. Tells nobody. */
export function endBidsWhere(ctx, where, endReason) {
  const { to } = decide(bidTable, ACTION_BY_REASON[endReason], { status: "pending" }, "system");
  return ctx.db
    .update(bids)
    .set({ status: to, endReason })
    .where(and(where, bidIsPending))
    .returning();
}

/** Withdraws the pending bids of acts that are leaving, and refreshes the screens of the gigs' organizers. */
export async function endBidsOfActs(ctx, talentIds) {
  const ended = await endBidsWhere(ctx, inArray(bids.talentId, talentIds), "act_left");
  const gigIds = ended.map(({ gigId }) => gigId);
  const organizers = await ctx.db
    .selectDistinct({ organizerId: gigs.organizerId })
    .from(gigs)
    .where(inArray(gigs.id, gigIds));
  await announce(ctx, ...organizers);
}

const endGigBids = statement((ctx, { gigId }, { endReason }) =>
  endBidsWhere(ctx, eq(bids.gigId, gigId), endReason),
);

/** Ends all of a gig's pending bids, and tells each bidder why. */
export async function endPendingBids(ctx, gig, endReason) {
  const ended = await endGigBids(ctx, { gigId: gig.id }, { endReason });
  await notify(
    ctx,
    ...ended.map(({ talentId }) => gigNotice(gig, `bids.${endReason}`, { talentId })),
  );
}
