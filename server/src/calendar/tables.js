import { pgTable, text, unique, uuid } from "drizzle-orm/pg-core";
import { users } from "../accounts/tables.js";
import { instant, primaryId } from "../platform/columns.js";
import { talents } from "../talent/tables.js";

export const calendarFeeds = pgTable(
  "calendar_feeds",
  {
    id: primaryId(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    // Null for a representative's whole roster.
    talentId: uuid().references(() => talents.id),
    token: text().notNull().unique(),
    createdAt: instant().notNull(),
  },
  (feed) => [unique("calendar_feeds_one").on(feed.userId, feed.talentId).nullsNotDistinct()],
);
