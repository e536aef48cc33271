import { and, eq, getTableColumns } from "drizzle-orm";
import { users } from "../accounts/tables.js";
import { publicNameOf } from "../accounts/users.js";
import { bookings } from "../bookings/tables.js";
import { found } from "../platform/errors.js";
import { newestFirstList } from "../platform/paging.js";
import { conversations, supportMessages } from "./tables.js";

export const isStaff = (user) => user.role === "support";

const selectConversations = ({ db }) =>
  db
    .select({
      ...getTableColumns(conversations),
      bookingTitle: bookings.title,
      asker: { name: publicNameOf(users), email: users.email, role: users.role },
    })
    .from(conversations)
    .innerJoin(users, eq(users.id, conversations.userId))
    .leftJoin(bookings, eq(bookings.id, conversations.bookingId));

const visibleTo = (user) => (isStaff(user) ? undefined : eq(conversations.userId, user.id));

export async function getConversation(ctx, id) {
  const [conversation] = await selectConversations(ctx).where(
    and(eq(conversations.id, id), visibleTo(ctx.user)),
  );
  return found(conversation);
}

export const listConversations = newestFirstList(
  conversations.id,
  (ctx, { status, bookingId }) => ({
    select: selectConversations(ctx),
    where: and(
      visibleTo(ctx.user),
      status && eq(conversations.status, status),
      bookingId && eq(conversations.bookingId, bookingId),
    ),
  }),
);

const messagesOf = newestFirstList(supportMessages.id, ({ db }, { conversationId }) => ({
  select: db.select().from(supportMessages),
  where: eq(supportMessages.conversationId, conversationId),
}));

export async function listSupportMessages(ctx, conversationId, page) {
  await getConversation(ctx, conversationId);
  return messagesOf(ctx, { conversationId, ...page });
}
