import { sql } from "drizzle-orm";
import { index, jsonb, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { users } from "../accounts/tables.js";
import { instant, primaryId } from "../platform/columns.js";

export const notifications = pgTable(
  "notifications",
  {
    id: primaryId(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    kind: text().notNull(),
    subject: jsonb().notNull(),
    // The facts, not the sentence: it is worded when read, in the reader's language.
    values: jsonb().notNull(),
    talentId: uuid(),
    actorUserId: uuid(),
    onceKey: text(),
    createdAt: instant().notNull(),
    readAt: instant(),
  },
  (notification) => [
    index().on(notification.userId, notification.id),
    index("notifications_unread")
      .on(notification.userId)
      .where(sql`${notification.readAt} is null`),
    uniqueIndex("notifications_once")
      .on(notification.userId, notification.onceKey)
      .where(sql`${notification.onceKey} is not null`),
  ],
);
