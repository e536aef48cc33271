import { and, count, eq, gt, sql } from "drizzle-orm";
import { firstRow } from "../platform/statements.js";
import { inScope } from "../talent/scope.js";
import { threadReads, threads } from "./tables.js";

/** Joins threads to how far this user has read them. */
export const ownReadMark = (user) =>
  and(eq(threadReads.threadId, threads.id), eq(threadReads.userId, user.id));

export const ownReadSeq = sql`coalesce(${threadReads.readSeq}, 0)`.mapWith(Number);

const unreadThreads = firstRow((ctx, { talentId }) =>
  ctx.db
    .select({ unread: count() })
    .from(threads)
    .leftJoin(threadReads, ownReadMark(ctx.user))
    .where(and(inScope(ctx, threads, talentId), gt(threads.lastSeq, ownReadSeq))),
);

/** How many of the user's threads hold messages that they have not read, for one act or all. */
export const countUnreadThreads = async (ctx, talentId) =>
  (await unreadThreads(ctx, { talentId })).unread;
