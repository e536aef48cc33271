import { and, eq, inArray } from "drizzle-orm";
import { endOffersWhere } from "./ending.js";
import { offers } from "./tables.js";

export default {
  async close(ctx, { userId, talentIds }) {
    await endOffersWhere(ctx, eq(offers.organizerId, userId), "organizer_left");
    await endOffersWhere(ctx, inArray(offers.talentId, talentIds), "act_left");
    // A representative who leaves gives up the commission on counters still waiting.
    await ctx.db
      .update(offers)
      .set({ repUserId: null, commissionBp: 0 })
      .where(and(eq(offers.repUserId, userId), eq(offers.status, "countered")));
  },

  async erase(ctx, { userId }) {
    const blank = (author, text) => ctx.db.update(offers).set(text).where(eq(author, userId));
    await blank(offers.organizerId, {
      title: ctx.t("erased:event"),
      details: "",
      venueName: "",
      lat: 0,
      lng: 0,
    });
    await blank(offers.counteredByUserId, { counterNote: "" });
    await blank(offers.endedByUserId, { declineReason: "" });
  },
};
