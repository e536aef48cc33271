import { GIG_STATUSES } from "@talent-booking/domain/states/gig";
import { sql } from "drizzle-orm";
import { check, index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { users } from "../accounts/tables.js";
import { eventColumns, instant, money, oneOf, primaryId } from "../platform/columns.js";

export const gigs = pgTable(
  "gigs",
  {
    id: primaryId(),
    organizerId: uuid()
      .notNull()
      .references(() => users.id),
    title: text().notNull(),
    category: text().notNull(),
    startAt: instant().notNull(),
    ...eventColumns(),
    budgetMin: money().notNull(),
    budgetMax: money().notNull(),
    currency: text().notNull(),
    description: text().notNull(),
    requirements: text().notNull().default(""),
    bidDeadline: instant().notNull(),
    slots: integer().notNull().default(1),
    slotsFilled: integer().notNull().default(0),
    status: text().notNull().default("open"),
    createdAt: instant().notNull(),
  },
  (gig) => [
    oneOf("gigs_status", gig.status, GIG_STATUSES),
    check("gigs_slots", sql`${gig.slotsFilled} between 0 and ${gig.slots}`),
    index().on(gig.organizerId, gig.id),
  ],
);
