import { date, index, pgTable, uuid } from "drizzle-orm/pg-core";
import { primaryId } from "../platform/columns.js";
import { talents } from "../talent/tables.js";

export const blockedDays = pgTable(
  "blocked_days",
  {
    id: primaryId(),
    talentId: uuid()
      .notNull()
      .references(() => talents.id),
    firstDay: date().notNull(),
    lastDay: date().notNull(),
  },
  (block) => [index().on(block.talentId, block.lastDay)],
);
