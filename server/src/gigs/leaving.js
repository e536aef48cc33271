import { and, eq, gt, inArray } from "drizzle-orm";
import { endPendingBids } from "../bids/ending.js";
import { lockOwnGig, moveGig } from "./state.js";
import { gigs } from "./tables.js";

export default {
  async close(ctx, { userId }) {
    const upcoming = await ctx.db
      .select({ id: gigs.id })
      .from(gigs)
      .where(
        and(
          eq(gigs.organizerId, userId),
          inArray(gigs.status, ["open", "closed"]),
          gt(gigs.startAt, ctx.clock.now()),
        ),
      );
    for (const { id } of upcoming) {
      const cancelled = await moveGig(ctx, await lockOwnGig(ctx, id), "abandon", "system");
      await endPendingBids(ctx, cancelled, "gig_cancelled");
    }
  },

  erase: (ctx, { userId }) =>
    ctx.db
      .update(gigs)
      .set({
        title: ctx.t("erased:event"),
        venueName: "",
        description: "",
        requirements: "",
        lat: 0,
        lng: 0,
      })
      .where(eq(gigs.organizerId, userId)),
};
