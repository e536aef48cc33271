import { and, eq } from "drizzle-orm";
import { quotesLeaver } from "../notifications/quoting.js";
import { linkIsActive, mayActFor } from "../talent/authority.js";
import { ENDED, endLink } from "./ending.js";
import { actActivity, rosterLinks } from "./tables.js";

export default {
  async close(ctx, { userId }) {
    await ctx.db
      .update(rosterLinks)
      .set(ENDED)
      .where(and(eq(rosterLinks.repUserId, userId), eq(rosterLinks.status, "invited")));
    const links = await ctx.db
      .select({ talentId: rosterLinks.talentId })
      .from(rosterLinks)
      .where(and(linkIsActive, mayActFor(ctx.user, rosterLinks.talentId)));
    for (const { talentId } of links) await endLink(ctx, talentId);
  },

  erase: (ctx, leaver) => ctx.db.delete(actActivity).where(quotesLeaver(actActivity, leaver)),
};
