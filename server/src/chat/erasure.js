import { eq } from "drizzle-orm";
import { messages } from "./tables.js";

/** Empties a deleted user's messages. They keep their places, so the other side's thread still reads. */
export async function eraseMessagesOf(ctx, userId) {
  await ctx.db
    .update(messages)
    .set({ text: "", imageUrl: null })
    .where(eq(messages.senderId, userId));
}
