import { sql } from "drizzle-orm";
import {
  check,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { users } from "../accounts/tables.js";
import { instant, oneOf, primaryId } from "../platform/columns.js";
import { talents } from "../talent/tables.js";

const userId = () =>
  uuid()
    .notNull()
    .references(() => users.id);
const talentId = () => uuid().references(() => talents.id);

export const rosterLinks = pgTable(
  "roster_links",
  {
    id: primaryId(),
    repUserId: userId(),
    // Null until an invitation is accepted.
    talentId: talentId(),
    commissionBp: integer().notNull(),
    // A higher rate that waits for the act's owner.
    proposedBp: integer(),
    status: text().notNull(),
    // An invitation's code, or on an active link the code that claims a managed act.
    code: text().unique(),
    codeExpiresAt: instant(),
    // The representative's own note of whom an invitation is for.
    label: text().notNull().default(""),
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

/** The bids and counters of a former representative that the act's owner chose to keep. */
export const keptCommitments = pgTable("kept_commitments", { subjectId: uuid().primaryKey() });

/** What representatives did for an act, in the form of a notification, so that it is worded like one. */
export const actActivity = pgTable(
  "act_activity",
  {
    id: primaryId(),
    talentId: talentId().notNull(),
    actorUserId: userId(),
    kind: text().notNull(),
    subject: jsonb().notNull(),
    values: jsonb().notNull(),
    createdAt: instant().notNull(),
  },
  (entry) => [index().on(entry.talentId, entry.id)],
);
