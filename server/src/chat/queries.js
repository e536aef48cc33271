import { id as idSchema, instant } from "@talent-booking/domain/schemas/fields";
import { and, desc, eq, getTableColumns, lt, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import * as z from "zod";
import { organizerSummary } from "../accounts/organizers.js";
import { users } from "../accounts/tables.js";
import { publicNameOf } from "../accounts/users.js";
import { found } from "../platform/errors.js";
import { pageOf, readCursor } from "../platform/paging.js";
import { firstRow, statement } from "../platform/statements.js";
import { isPartyTo } from "../talent/authority.js";
import { actSummary } from "../talent/queries.js";
import { talents } from "../talent/tables.js";
import { requireThread } from "./membership.js";
import { messages, threadReads, threads } from "./tables.js";
import { ownReadMark, ownReadSeq } from "./unread.js";

const latest = alias(messages, "latest");

const selectThreads = (ctx, ...conditions) =>
  ctx.db
    .select({
      ...getTableColumns(threads),
      subject: { type: threads.subjectType, id: threads.subjectId },
      talent: actSummary,
      organizer: organizerSummary,
      lastMessage: { senderId: latest.senderId, text: latest.text, imageUrl: latest.imageUrl },
      unreadCount: sql`(select count(*) from ${messages} where ${messages.threadId} = ${threads.id}
        and ${messages.seq} > ${ownReadSeq} and ${messages.senderId} <> ${ctx.user.id})`.mapWith(
        Number,
      ),
    })
    .from(threads)
    .innerJoin(talents, eq(talents.id, threads.talentId))
    .innerJoin(users, eq(users.id, threads.organizerId))
    .leftJoin(latest, and(eq(latest.threadId, threads.id), eq(latest.seq, threads.lastSeq)))
    .leftJoin(threadReads, ownReadMark(ctx.user))
    .where(and(isPartyTo(ctx.user, threads), ...conditions));

const findThread = firstRow((ctx, { id }) => selectThreads(ctx, eq(threads.id, id)));

export const getThread = async (ctx, id) => found(await findThread(ctx, { id }));

const threadRows = statement((ctx, { talentId, lastActiveAt, lastId, rows }) =>
  selectThreads(
    ctx,
    talentId && eq(threads.talentId, talentId),
    lastId && sql`(${threads.activeAt}, ${threads.id}) < (${lastActiveAt}, ${lastId})`,
  )
    .orderBy(desc(threads.activeAt), desc(threads.id))
    .limit(rows),
);

const threadPosition = z.tuple([instant, idSchema]);

export async function listThreads(ctx, { talentId, cursor, limit }) {
  const [lastActiveAt, lastId] = readCursor(cursor, threadPosition) ?? [];
  const rows = await threadRows(ctx, { talentId, lastActiveAt, lastId, rows: limit + 1 });
  return pageOf(rows, limit, ({ activeAt, id }) => [activeAt, id]);
}

export const selectMessages = (ctx) =>
  ctx.db
    .select({
      ...getTableColumns(messages),
      senderName: publicNameOf(users),
      readBy: sql`array(select ${threadReads.userId}::text from ${threadReads}
        where ${threadReads.threadId} = ${messages.threadId} and ${threadReads.readSeq} >= ${messages.seq}
        and ${threadReads.userId} <> ${messages.senderId})`,
    })
    .from(messages)
    .innerJoin(users, eq(users.id, messages.senderId));

const messageRows = statement((ctx, { threadId, before, rows }) =>
  selectMessages(ctx)
    .where(and(eq(messages.threadId, threadId), before && lt(messages.seq, before)))
    .orderBy(desc(messages.seq))
    .limit(rows),
);

const messagePosition = z.int().min(1);

export async function listMessages(ctx, threadId, { cursor, limit }) {
  await requireThread(ctx, threadId);
  const before = readCursor(cursor, messagePosition);
  return pageOf(
    await messageRows(ctx, { threadId, before, rows: limit + 1 }),
    limit,
    ({ seq }) => seq,
  );
}
