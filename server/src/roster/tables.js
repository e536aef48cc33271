import { sql } from "drizzle-orm";
import { check, index, integer, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { users } from "../accounts/tables.js";
import { instant, oneOf, primaryId } from "../platform/columns.js";
import { talents } from "../talent/tables.js";

export const rosterLinks = pgTable(
  "roster_links",
  {
    id: primaryId(),
    repUserId: uuid()
      .notNull()
      .references(() => users.id),
    talentId: uuid().references(() => talents.id),
    commissionBp: integer().notNull(),
    status: text().notNull(),
    createdAt: instant().notNull(),
  },
  (link) => [
    oneOf("roster_links_status", link.status, ["invited", "active", "removed"]),
    check("roster_links_rate", sql`${link.commissionBp} between 0 and 5000`),
    uniqueIndex("roster_links_one_representative")
      .on(link.talentId)
      .where(sql`${link.status} = 'active'`),
    index().on(link.repUserId, link.status, link.talentId),
  ],
);
