import { sql } from "drizzle-orm";
import { index, jsonb, pgTable, primaryKey, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { users } from "../accounts/tables.js";
import { instant } from "../platform/columns.js";
import { defaultId } from "../platform/statements.js";

export const notifications = pgTable(
  "notifications",
  {
    id: uuid().notNull().$defaultFn(defaultId),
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
    primaryKey({ columns: [notification.userId, notification.id] }),
    index("notifications_unread")
      .on(notification.userId)
      .where(sql`${notification.readAt} is null`),
    uniqueIndex("notifications_once")
      .on(notification.userId, notification.onceKey)
      .where(sql`${notification.onceKey} is not null`),
  ],
);
