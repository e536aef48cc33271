import {
  LIVE_OFFER_STATUSES,
  OFFER_ENDINGS,
  OFFER_STATUSES,
} from "@talent-booking/domain/states/offer";
import { sql } from "drizzle-orm";
import { check, index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { users } from "../accounts/tables.js";
import { threads } from "../chat/tables.js";
import { gigs } from "../gigs/tables.js";
import { eventColumns, instant, isOneOf, money, oneOf, primaryId } from "../platform/columns.js";
import { talents } from "../talent/tables.js";

const userId = () => uuid().references(() => users.id);

export const offers = pgTable(
  "offers",
  {
    id: primaryId(),
    organizerId: userId().notNull(),
    talentId: uuid()
      .notNull()
      .references(() => talents.id),
    gigId: uuid().references(() => gigs.id),
    threadId: uuid()
      .notNull()
      .references(() => threads.id),
    title: text().notNull(),
    eventDate: instant().notNull(),
    ...eventColumns(),
    details: text().notNull(),
    amount: money().notNull(),
    currency: text().notNull(),
    expiresAt: instant().notNull(),
    status: text().notNull().default("sent"),
    counterAmount: money(),
    counterNote: text().notNull().default(""),
    counteredByUserId: userId(),
    counteredAt: instant(),
    // The representative and the rate as they were at the counter or the acceptance; null before.
    repUserId: userId(),
    commissionBp: integer(),
    endedByUserId: userId(),
    endedAt: instant(),
    endReason: text(),
    declineReason: text().notNull().default(""),
    bookingId: uuid(),
    createdAt: instant().notNull(),
  },
  (offer) => {
    const isLive = isOneOf(offer.status, LIVE_OFFER_STATUSES);
    return [
      oneOf("offers_status", offer.status, OFFER_STATUSES),
      oneOf("offers_end_reason", offer.endReason, Object.keys(OFFER_ENDINGS)),
      check("offers_amounts", sql`${offer.amount} > 0 and ${offer.counterAmount} > 0`),
      check("offers_expiry", sql`${offer.expiresAt} <= ${offer.eventDate}`),
      index().on(offer.organizerId, offer.id),
      index().on(offer.talentId, offer.id),
      index().on(offer.organizerId, offer.expiresAt).where(isLive),
      index().on(offer.talentId, offer.expiresAt).where(isLive),
      index().on(offer.gigId),
    ];
  },
);
