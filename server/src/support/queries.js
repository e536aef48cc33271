import { and, eq, getTableColumns } from "drizzle-orm";
import { users } from "../accounts/tables.js";
import { publicNameOf } from "../accounts/users.js";
import { bookings } from "../bookings/tables.js";
import { found } from "../platform/errors.js";
import { newestFirst, pageOf } from "../platform/paging.js";
import { conversations, supportMessages } from "./tables.js";

export const isStaff = (user) => user.role === "support";

const selectConversations = (ctx, ...conditions) =>
  ctx.db
    .select({
      ...getTableColumns(conversations),
      bookingTitle: bookings.title,
      asker: { name: publicNameOf(users), email: users.email, role: users.role },
    })
    .from(conversations)
    .innerJoin(users, eq(users.id, conversations.userId))
    .leftJoin(bookings, eq(bookings.id, conversations.bookingId))
    .where(
      and(isStaff(ctx.user) ? undefined : eq(conversations.userId, ctx.user.id), ...conditions),
    );

export const getConversation = async (ctx, id) =>
  found((await selectConversations(ctx, eq(conversations.id, id)))[0]);

export async function listConversations(ctx, { status, bookingId, cursor, limit }) {
  const { after, order } = newestFirst(conversations.id, cursor);
  const rows = await selectConversations(
    ctx,
    status && eq(conversations.status, status),
    bookingId && eq(conversations.bookingId, bookingId),
    after,
  )
    .orderBy(order)
    .limit(limit + 1);
  return pageOf(rows, limit, ({ id }) => id);
}

export async function listSupportMessages(ctx, conversationId, { cursor, limit }) {
  await getConversation(ctx, conversationId);
  const { after, order } = newestFirst(supportMessages.id, cursor);
  const rows = await ctx.db
    .select()
    .from(supportMessages)
    .where(and(eq(supportMessages.conversationId, conversationId), after))
    .orderBy(order)
    .limit(limit + 1);
  return pageOf(rows, limit, ({ id }) => id);
}
