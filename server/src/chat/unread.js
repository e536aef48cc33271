import { and, count, eq, gt, sql } from "drizzle-orm";
import { isPartyTo } from "../talent/authority.js";
import { threadReads, threads } from "./tables.js";

/** Joins threads to how far this user has read them. */
export const ownReadMark = (user) =>
  and(eq(threadReads.threadId, threads.id), eq(threadReads.userId, user.id));

export const ownReadSeq = sql`coalesce(${threadReads.readSeq}, 0)`.mapWith(Number);

/** How many of the user's threads hold messages that they have not read, for one act or all. */
export async function countUnreadThreads(ctx, talentId) {
  const [{ unread }] = await ctx.db
    .select({ unread: count() })
    .from(threads)
    .leftJoin(threadReads, ownReadMark(ctx.user))
    .where(
      and(
        isPartyTo(ctx.user, threads),
        talentId && eq(threads.talentId, talentId),
        gt(threads.lastSeq, ownReadSeq),
      ),
    );
  return unread;
}
