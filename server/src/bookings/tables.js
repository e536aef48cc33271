import { BOOKING_STATUSES, OPEN_STATUSES } from "@talent-booking/domain/states/booking";
import { sql } from "drizzle-orm";
import {
  boolean,
  check,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { users } from "../accounts/tables.js";
import { threads } from "../chat/tables.js";
import { gigs } from "../gigs/tables.js";
import {
  eventColumns,
  instant,
  isOneOf,
  money,
  oneOf,
  primaryId,
  textList,
} from "../platform/columns.js";
import { talents } from "../talent/tables.js";

export const bookings = pgTable(
  "bookings",
  {
    id: primaryId(),
    gigId: uuid().references(() => gigs.id),
    organizerId: uuid()
      .notNull()
      .references(() => users.id),
    talentId: uuid()
      .notNull()
      .references(() => talents.id),
    repUserId: uuid().references(() => users.id),
    commissionBp: integer().notNull(),
    threadId: uuid()
      .notNull()
      .unique()
      .references(() => threads.id),
    title: text().notNull(),
    performanceAt: instant().notNull(),
    ...eventColumns(),
    fee: money().notNull(),
    currency: text().notNull(),
    status: text().notNull().default("draft"),
    contractVersion: integer().notNull().default(1),
    signedSides: textList(),
    invoiceId: uuid(),
    // True from recording a charge until the gateway has answered it.
    charging: boolean().notNull().default(false),
    // Null until the booking is settled.
    award: money(),
    createdAt: instant().notNull(),
  },
  (booking) => [
    oneOf("bookings_status", booking.status, BOOKING_STATUSES),
    check("bookings_award", sql`${booking.award} between 0 and ${booking.fee}`),
    uniqueIndex("bookings_one_slot")
      .on(booking.gigId, booking.talentId)
      .where(sql`${booking.status} <> 'cancelled'`),
    index().on(booking.organizerId, booking.performanceAt, booking.id),
    index().on(booking.talentId, booking.performanceAt, booking.id),
    index().on(booking.organizerId, booking.status),
    index().on(booking.talentId, booking.status),
    index("bookings_open_by_organizer")
      .on(booking.organizerId, booking.performanceAt, booking.id)
      .where(isOneOf(booking.status, OPEN_STATUSES)),
    index("bookings_open_by_act")
      .on(booking.talentId, booking.performanceAt, booking.id)
      .where(isOneOf(booking.status, OPEN_STATUSES)),
    index().on(booking.talentId, booking.endAt),
    index().on(booking.talentId, booking.lastDay),
    index().on(booking.repUserId),
  ],
);

const bookingId = () =>
  uuid()
    .notNull()
    .references(() => bookings.id);

export const contracts = pgTable(
  "contracts",
  {
    bookingId: bookingId(),
    version: integer().notNull(),
    fee: money().notNull(),
    depositBp: integer().notNull(),
    cancelWindowHours: integer().notNull(),
    cancelFeeBp: integer().notNull(),
    setTimes: text().notNull(),
    rider: text().notNull(),
    clauses: textList(),
    // The words as they were shown, so that a later template never changes what was signed.
    sections: jsonb().notNull(),
    language: text(),
    textHash: text().notNull(),
    createdAt: instant().notNull(),
  },
  (contract) => [primaryKey({ columns: [contract.bookingId, contract.version] })],
);

export const signatures = pgTable(
  "signatures",
  {
    bookingId: bookingId(),
    version: integer().notNull(),
    side: text().notNull(),
    name: text().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    onBehalfOf: text().notNull(),
    textHash: text().notNull(),
    signedAt: instant().notNull(),
  },
  (signature) => [
    primaryKey({ columns: [signature.bookingId, signature.version, signature.side] }),
  ],
);

export const bookingEvents = pgTable(
  "booking_events",
  {
    id: integer().primaryKey().generatedByDefaultAsIdentity(),
    bookingId: bookingId(),
    action: text().notNull(),
    status: text().notNull(),
    side: text().notNull(),
    actorUserId: uuid().references(() => users.id),
    details: jsonb().notNull(),
    requestKey: text(),
    at: instant().notNull(),
  },
  (event) => [index().on(event.bookingId, event.id)],
);

export const savedTerms = pgTable("saved_terms", {
  organizerId: uuid()
    .primaryKey()
    .references(() => users.id),
  terms: jsonb().notNull(),
});
