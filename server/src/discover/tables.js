import { GIG_MARKS } from "@talent-booking/domain/schemas/discover";
import { index, pgTable, primaryKey, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { users } from "../accounts/tables.js";
import { gigs } from "../gigs/tables.js";
import { instant, oneOf, primaryId } from "../platform/columns.js";
import { talents } from "../talent/tables.js";

const partOf = (table) =>
  uuid()
    .notNull()
    .references(() => table.id, { onDelete: "cascade" });

export const gigMarks = pgTable(
  "gig_marks",
  { id: primaryId(), userId: partOf(users), gigId: partOf(gigs), mark: text().notNull() },
  (row) => [
    oneOf("gig_marks_mark", row.mark, GIG_MARKS),
    uniqueIndex().on(row.gigId, row.userId),
    index().on(row.userId, row.mark, row.id),
  ],
);

export const gigInvitations = pgTable(
  "gig_invitations",
  { gigId: partOf(gigs), talentId: partOf(talents), createdAt: instant().notNull() },
  (invitation) => [primaryKey({ columns: [invitation.gigId, invitation.talentId] })],
);
