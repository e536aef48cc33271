import {
  bookingTable,
  bookingTurn,
  OPEN_STATUSES,
  UNPAID_STATUSES,
} from "@talent-booking/domain/states/booking";
import { allowedActions } from "@talent-booking/domain/states/machine";
import { and, eq, getTableColumns, gt, gte, lte, ne, or, sql } from "drizzle-orm";
import { organizerSummary } from "../accounts/organizers.js";
import { users } from "../accounts/tables.js";
import { overlapsBooking, overlapWarnings } from "../availability/labels.js";
import { isOneOf, mayRunAt } from "../platform/columns.js";
import { soonestFirstList } from "../platform/paging.js";
import { containsText } from "../platform/textSearch.js";
import { sideOf } from "../talent/authority.js";
import { actSummary } from "../talent/queries.js";
import { talents } from "../talent/tables.js";
import { visibleBookings } from "./state.js";
import { bookings } from "./tables.js";

/** Bookings with their parties; pass each row to `presentBookingRow`. */
export const selectBookings = (ctx, extraColumns) =>
  ctx.db
    .select({
      ...getTableColumns(bookings),
      talent: actSummary,
      organizer: organizerSummary,
      overlaps: sql`${isOneOf(bookings.status, UNPAID_STATUSES)} and ${overlapsBooking(bookings.talentId, bookings.performanceAt, bookings.endAt)}`,
      ...extraColumns,
    })
    .from(bookings)
    .innerJoin(talents, eq(talents.id, bookings.talentId))
    .innerJoin(users, eq(users.id, bookings.organizerId));

export function presentBookingRow(ctx, booking) {
  const now = ctx.clock.now();
  return {
    ...booking,
    turn: bookingTurn(booking, now),
    actions: allowedActions(bookingTable, booking, sideOf(ctx.user), now),
    warnings: overlapWarnings(ctx, booking.overlaps),
  };
}

/** The condition for each group of the Bookings list. Every booking is in exactly one. */
export function bookingGroups(now) {
  const hasStatus = (...statuses) => isOneOf(bookings.status, statuses);
  const hasEnded = lte(bookings.endAt, now);
  return {
    upcoming: and(
      hasStatus("confirmed", "performed", "paid_out"),
      gt(bookings.endAt, now),
      mayRunAt(bookings.performanceAt, now),
    ),
    awaiting: and(hasStatus(...OPEN_STATUSES), or(ne(bookings.status, "confirmed"), hasEnded)),
    past: or(hasStatus("cancelled"), and(hasStatus("performed", "paid_out"), hasEnded)),
  };
}

const bookingList = soonestFirstList(
  bookings,
  "performanceAt",
  (ctx, { talentId, status, q, from, to }, { group }) => ({
    select: selectBookings(ctx),
    where: and(
      visibleBookings(ctx.user),
      bookingGroups(ctx.clock.now())[group],
      talentId && eq(bookings.talentId, talentId),
      status && eq(bookings.status, status),
      from && and(gte(bookings.lastDay, from), mayRunAt(bookings.performanceAt, from)),
      to && and(lte(bookings.firstDay, to), sql`${bookings.performanceAt} < ${to}::date + 2`),
      containsText(q, [
        bookings.title,
        bookings.venueName,
        bookings.city,
        talents.stageName,
        organizerSummary.name,
      ]),
    ),
  }),
  presentBookingRow,
);

export const listBookings = (ctx, query) => bookingList(ctx, { ...query, q: query.q || undefined });
