import { BID_END_REASONS, BID_STATUSES } from "@talent-booking/domain/states/bid";
import { sql } from "drizzle-orm";
import {
  boolean,
  check,
  doublePrecision,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { users } from "../accounts/tables.js";
import { gigs } from "../gigs/tables.js";
import { instant, money, oneOf, primaryId } from "../platform/columns.js";
import { talents } from "../talent/tables.js";

export const bids = pgTable(
  "bids",
  {
    id: primaryId(),
    gigId: uuid()
      .notNull()
      .references(() => gigs.id),
    talentId: uuid()
      .notNull()
      .references(() => talents.id),
    placedByUserId: uuid()
      .notNull()
      .references(() => users.id),
    // The representative and the rate as they were when the talent side last committed.
    repUserId: uuid().references(() => users.id),
    commissionBp: integer().notNull(),
    amount: money().notNull(),
    // The gig's currency can change, which expires the bid but must not relabel its amount.
    currency: text().notNull(),
    message: text().notNull(),
    score: doublePrecision().notNull(),
    distanceKm: doublePrecision().notNull(),
    status: text().notNull().default("pending"),
    endReason: text(),
    note: text().notNull().default(""),
    shortlisted: boolean().notNull().default(false),
    bookingId: uuid(),
    seenAt: instant(),
    createdAt: instant().notNull(),
  },
  (bid) => [
    oneOf("bids_status", bid.status, BID_STATUSES),
    oneOf("bids_end_reason", bid.endReason, BID_END_REASONS),
    check("bids_amount", sql`${bid.amount} > 0`),
    uniqueIndex("bids_one_pending")
      .on(bid.gigId, bid.talentId)
      .where(sql`${bid.status} = 'pending'`),
    index().on(bid.gigId, bid.status),
    index().on(bid.talentId, bid.id),
  ],
);
