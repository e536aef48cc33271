import { pgTable, primaryKey, uuid } from "drizzle-orm/pg-core";
import { users } from "../accounts/tables.js";
import { talents } from "../talent/tables.js";

export const favourites = pgTable(
  "favourites",
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    talentId: uuid()
      .notNull()
      .references(() => talents.id),
  },
  (favourite) => [primaryKey({ columns: [favourite.userId, favourite.talentId] })],
);
