import { and, eq, inArray } from "drizzle-orm";
import { transferIsOwed } from "./conditions.js";
import { cards, payoutAccounts, transfers } from "./tables.js";

export default {
  async obstacle(ctx, { userId, talentIds }) {
    const owed = await ctx.db.$count(
      transfers,
      and(inArray(transfers.holderId, [userId, ...talentIds]), transferIsOwed),
    );
    return owed > 0 && "has_unsettled_money";
  },

  async erase(ctx, { userId, talentIds }) {
    await ctx.db.delete(cards).where(eq(cards.userId, userId));
    await ctx.db
      .delete(payoutAccounts)
      .where(inArray(payoutAccounts.holderId, [userId, ...talentIds]));
  },
};
