import { boolean, index, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { users } from "../accounts/tables.js";
import { bookings } from "../bookings/tables.js";
import { instant, oneOf, primaryId } from "../platform/columns.js";

export const CONVERSATION_STATUSES = ["waiting", "answered", "closed"];

export const conversations = pgTable(
  "support_conversations",
  {
    id: primaryId(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    bookingId: uuid().references(() => bookings.id),
    topic: text().notNull(),
    status: text().notNull(),
    activeAt: instant().notNull(),
  },
  (conversation) => [
    oneOf("support_conversations_status", conversation.status, CONVERSATION_STATUSES),
    index().on(conversation.userId, conversation.id),
    index().on(conversation.status, conversation.id),
    index().on(conversation.bookingId),
  ],
);

export const supportMessages = pgTable(
  "support_messages",
  {
    id: primaryId(),
    conversationId: uuid()
      .notNull()
      .references(() => conversations.id, { onDelete: "cascade" }),
    senderId: uuid()
      .notNull()
      .references(() => users.id),
    fromStaff: boolean().notNull(),
    text: text().notNull(),
    sentAt: instant().notNull(),
  },
  (message) => [index().on(message.conversationId, message.id)],
);
