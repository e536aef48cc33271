import { SECURED_STATUSES } from "@talent-booking/domain/states/booking";
import { MAX_EVENT_DAYS } from "@talent-booking/domain/time";
import { sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { bookings } from "../bookings/tables.js";
import { isOneOf } from "../platform/columns.js";
import { blockedDays } from "./tables.js";

// Arguments here are columns or values alike. `offset 0` keeps each test a look-up by act, where
// the planner might otherwise hash every act's days again for each gig.

const secured = alias(bookings, "secured");

const hasSecured = (talentId, condition) =>
  sql`exists (select from ${bookings} as ${secured} where ${secured.talentId} = ${talentId} and ${isOneOf(secured.status, SECURED_STATUSES)} and ${condition} offset 0)`;

export const sharesDays = (table, { firstDay, lastDay }) =>
  sql`${table.lastDay} >= ${firstDay} and ${table.firstDay} <= ${lastDay}`;

// No event is longer than this, which keeps a look-up from reading all of an act's later bookings.
const longestEvent = sql.raw(String(MAX_EVENT_DAYS));

const bookingSharesDays = (days) =>
  sql`${sharesDays(secured, days)} and ${secured.lastDay} <= ${days.lastDay}::date + ${longestEvent}`;

const bookingOverlaps = (startAt, endAt) =>
  sql`${secured.endAt} > ${startAt} and ${secured.performanceAt} < ${endAt}
    and ${secured.endAt} < ${endAt}::timestamptz + ${longestEvent} * interval '24 hours'`;

/** "booked", "blocked" or "free" on an event's venue dates. */
export const availabilityOn = (talentId, days) =>
  sql`${sql`case
  when ${hasSecured(talentId, bookingSharesDays(days))} then 'booked'
  when exists (select from ${blockedDays} where ${blockedDays.talentId} = ${talentId} and ${sharesDays(blockedDays, days)} offset 0) then 'blocked'
  else 'free' end`}`;

/** Whether a paid booking overlaps these times. One that ends as the other starts does not. */
export const overlapsBooking = (talentId, startAt, endAt) =>
  sql`${hasSecured(talentId, bookingOverlaps(startAt, endAt))}`;

/** The warning never names the other client. */
export const overlapWarnings = (ctx, overlaps) =>
  overlaps
    ? [{ code: "overlap", message: ctx.t("warnings:overlap", { context: ctx.user.role }) }]
    : [];
