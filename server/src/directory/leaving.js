import { eq, inArray, or } from "drizzle-orm";
import { favourites } from "./tables.js";

export default {
  async erase(ctx, { userId, talentIds }) {
    await ctx.db
      .delete(favourites)
      .where(or(eq(favourites.userId, userId), inArray(favourites.talentId, talentIds)));
  },
};
