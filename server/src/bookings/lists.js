import { id } from "@talent-booking/domain/schemas/fields";
import {
  bookingTable,
  bookingTurn,
  OPEN_STATUSES,
  UNPAID_STATUSES,
} from "@talent-booking/domain/states/booking";
import { allowedActions } from "@talent-booking/domain/states/machine";
import { MAX_EVENT_DAYS } from "@talent-booking/domain/time";
import { and, asc, desc, eq, getTableColumns, gt, gte, lte, ne, or, sql } from "drizzle-orm";
import * as z from "zod";
import { organizerSummary } from "../accounts/organizers.js";
import { users } from "../accounts/tables.js";
import { overlapsBooking, overlapWarnings } from "../availability/labels.js";
import { isOneOf } from "../platform/columns.js";
import { pageOf, readCursor } from "../platform/paging.js";
import { statement } from "../platform/statements.js";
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

/** True of any booking still running at `moment`. It lets an index on the start skip the history. */
const mayRunAt = (moment) =>
  sql`${bookings.performanceAt} > ${moment}::timestamptz - interval '${sql.raw(String(MAX_EVENT_DAYS + 1))} days'`;

/** The condition for each group of the Bookings list. Every booking is in exactly one. */
export function bookingGroups(now) {
  const hasStatus = (...statuses) => isOneOf(bookings.status, statuses);
  const hasEnded = lte(bookings.endAt, now);
  return {
    upcoming: and(
      hasStatus("confirmed", "performed", "paid_out"),
      gt(bookings.endAt, now),
      mayRunAt(now),
    ),
    awaiting: and(hasStatus(...OPEN_STATUSES), or(ne(bookings.status, "confirmed"), hasEnded)),
    past: or(hasStatus("cancelled"), and(hasStatus("performed", "paid_out"), hasEnded)),
  };
}

const positionSchema = z.tuple([z.iso.datetime().regex(/^2/), id]);

/** Soonest first; the past runs backwards from the latest. */
const bookingRows = statement(
  (ctx, { talentId, status, q, from, to, lastStart, lastId, rows }, { group }) => {
    const [direction, onward] = group === "past" ? [desc, sql`<`] : [asc, sql`>`];
    const conditions = [
      visibleBookings(ctx.user),
      bookingGroups(ctx.clock.now())[group],
      talentId && eq(bookings.talentId, talentId),
      status && eq(bookings.status, status),
      from && and(gte(bookings.lastDay, from), mayRunAt(from)),
      to && and(lte(bookings.firstDay, to), sql`${bookings.performanceAt} < ${to}::date + 2`),
      containsText(q, [
        bookings.title,
        bookings.venueName,
        bookings.city,
        talents.stageName,
        organizerSummary.name,
      ]),
      lastId &&
        sql`(${bookings.performanceAt}, ${bookings.id}) ${onward} (${lastStart}, ${lastId})`,
    ];
    return selectBookings(ctx)
      .where(and(...conditions))
      .orderBy(direction(bookings.performanceAt), direction(bookings.id))
      .limit(rows);
  },
);

export async function listBookings(ctx, { group, q, cursor, limit, ...filters }) {
  const [lastStart, lastId] = readCursor(cursor, positionSchema) ?? [];
  const rows = await bookingRows(
    ctx,
    { ...filters, q: q || undefined, lastStart, lastId, rows: limit + 1 },
    { group },
  );
  return pageOf(
    rows,
    limit,
    (row) => [row.performanceAt, row.id],
    (row) => presentBookingRow(ctx, row),
  );
}
