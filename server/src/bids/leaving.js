import { and, eq, inArray, or } from "drizzle-orm";
import { gigs } from "../gigs/tables.js";
import { bidIsPending } from "./conditions.js";
import { endBidsOfActs } from "./ending.js";
import { bids } from "./tables.js";

export default {
  async close(ctx, { userId, talentIds }) {
    await endBidsOfActs(ctx, talentIds);
    // An act with an owner keeps its bids, but nobody is left to pay commission to.
    await ctx.db
      .update(bids)
      .set({ repUserId: null, commissionBp: 0 })
      .where(and(eq(bids.repUserId, userId), bidIsPending));
  },

  async erase(ctx, { userId, talentIds }) {
    const ownGigs = ctx.db.select({ id: gigs.id }).from(gigs).where(eq(gigs.organizerId, userId));
    await ctx.db
      .update(bids)
      .set({ message: "", note: "" })
      .where(
        or(
          eq(bids.placedByUserId, userId),
          inArray(bids.talentId, talentIds),
          inArray(bids.gigId, ownGigs),
        ),
      );
  },
};
