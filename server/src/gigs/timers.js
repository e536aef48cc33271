import { DAY } from "@talent-booking/domain/time";
import { and, eq } from "drizzle-orm";
import { bidIsPending } from "../bids/conditions.js";
import { endPendingBids } from "../bids/ending.js";
import { bids } from "../bids/tables.js";
import { announce, notify } from "../notifications/notify.js";
import { transact } from "../platform/context.js";
import { gigNotice, lockGig, updateGig } from "./state.js";

/** The next of: bidding closes, a day to go, the start. */
function nextMilestone(gig, now) {
  const milestones = [gig.bidDeadline, new Date(gig.startAt - DAY), gig.startAt];
  return milestones.filter((moment) => moment > now).sort((a, b) => a - b)[0];
}

export const gigTimer = (gig, now) => ({
  kind: "gigs.timer",
  subjectId: gig.id,
  runAt: nextMilestone(gig, now),
});

async function remindOfWaitingBids(ctx, gig) {
  const count = await ctx.db.$count(bids, and(eq(bids.gigId, gig.id), bidIsPending));
  if (count === 0) return;
  const isLastDay = gig.startAt - ctx.clock.now() <= DAY;
  const notice = gigNotice(
    gig,
    "bids.waiting",
    { organizerId: gig.organizerId },
    { count, startAt: gig.startAt },
  );
  await notify(ctx, { ...notice, once: `${isLastDay} ${+gig.bidDeadline}` });
}

export function runGigTimer(ctx, gigId) {
  return transact(ctx, async (ctx) => {
    const gig = await lockGig(ctx, gigId);
    // The lock gives the status as the clock has it; storing it takes the gig out of Discover's index.
    await updateGig(ctx, { id: gigId, status: gig.status });
    const now = ctx.clock.now();
    if (now >= gig.startAt) await endPendingBids(ctx, gig, "gig_started");
    else await remindOfWaitingBids(ctx, gig);
    await announce(ctx, { organizerId: gig.organizerId });
    return gig.status === "cancelled" ? undefined : nextMilestone(gig, now);
  });
}
