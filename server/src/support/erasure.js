import { eq } from "drizzle-orm";
import { conversations } from "./tables.js";

/** Removes a deleted user's support conversations, with their messages. */
export async function eraseConversationsOf(ctx, userId) {
  await ctx.db.delete(conversations).where(eq(conversations.userId, userId));
}
