import { eq } from "drizzle-orm";
import { withLeaver } from "../accounts/leaverRows.js";
import { messages, threads } from "./tables.js";

export default {
  close: (ctx, leaver) =>
    ctx.db.update(threads).set({ readOnly: true }).where(withLeaver(threads, leaver)),

  // Emptied messages keep their places, so that the other side's thread still reads.
  async erase(ctx, { userId }) {
    await ctx.db
      .update(messages)
      .set({ text: "", imageUrl: null })
      .where(eq(messages.senderId, userId));
    await ctx.db
      .update(threads)
      .set({ title: ctx.t("erased:event") })
      .where(eq(threads.organizerId, userId));
  },
};
