import { eq, inArray } from "drizzle-orm";
import { endOffersWhere } from "./ending.js";
import { offers } from "./tables.js";

export default {
  async close(ctx, { userId, talentIds }) {
    await endOffersWhere(ctx, eq(offers.organizerId, userId), "organizer_left");
    await endOffersWhere(ctx, inArray(offers.talentId, talentIds), "act_left");
  },

  async erase(ctx, { userId }) {
    const blank = (author, text) => ctx.db.update(offers).set(text).where(eq(author, userId));
    await blank(offers.organizerId, { details: "" });
    await blank(offers.counteredByUserId, { counterNote: "" });
    await blank(offers.endedByUserId, { declineReason: "" });
  },
};
