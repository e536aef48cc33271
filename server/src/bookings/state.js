import { bookingTable } from "@talent-booking/domain/states/booking";
import { allowedActions } from "@talent-booking/domain/states/machine";
import { and, eq, getTableColumns } from "drizzle-orm";
import { lockGig } from "../gigs/state.js";
import { notify } from "../notifications/notify.js";
import { found } from "../platform/errors.js";
import { firstRow, statement, insertInto } from "../platform/statements.js";
import { requireTransition } from "../platform/transitions.js";
import { isPartyTo, sideOf } from "../talent/authority.js";
import { talents } from "../talent/tables.js";
import { bookingEvents, bookings } from "./tables.js";

const BOOKING = { table: bookingTable, noun: "booking" };

/** Jobs and support reach every booking; anyone else, only their own. */
export const visibleBookings = (user) =>
  !user || user.role === "support" ? undefined : isPartyTo(user, bookings);

const lockRow = firstRow(({ db, user }, { id }) =>
  db
    .select({ ...getTableColumns(bookings), stageName: talents.stageName })
    .from(bookings)
    .innerJoin(talents, eq(talents.id, bookings.talentId))
    .where(and(eq(bookings.id, id), visibleBookings(user)))
    .for("no key update", { of: bookings }),
);

const findVisible = firstRow(({ db, user }, { id }) =>
  db
    .select({ gigId: bookings.gigId })
    .from(bookings)
    .where(and(eq(bookings.id, id), visibleBookings(user))),
);

const updateRow = statement(({ db }, { id, ...changes }) =>
  db.update(bookings).set(changes).where(eq(bookings.id, id)),
);

const insertEvent = insertInto(bookingEvents);

export const requireVisibleBooking = async (ctx, id) => found(await findVisible(ctx, { id }));

export const lockBooking = async (ctx, id) => found(await lockRow(ctx, { id }));

/** For commands that may free the booking's slot: its gig has to be locked first. */
export async function lockBookingWithGig(ctx, id) {
  const { gigId } = await requireVisibleBooking(ctx, id);
  const gig = gigId && (await lockGig(ctx, gigId));
  return { ...(await lockBooking(ctx, id)), gig };
}

export const requireBookingAction = (ctx, booking, action, side = sideOf(ctx.user)) =>
  requireTransition(ctx, BOOKING, action, booking, side);

export const systemMay = (ctx, booking, action) =>
  allowedActions(bookingTable, booking, "system", ctx.clock.now()).includes(action);

export async function updateBooking(ctx, booking, changes) {
  await updateRow(ctx, { id: booking.id, ...changes });
  return { ...booking, ...changes };
}

export async function recordEvent(ctx, booking, { action, side = sideOf(ctx.user), details = {} }) {
  await insertEvent(ctx, {
    bookingId: booking.id,
    action,
    status: booking.status,
    side,
    actorUserId: side === "system" ? null : ctx.user.id,
    details,
    requestKey: ctx.requestKey,
    at: ctx.clock.now(),
  });
}

/** The one place where a booking's status changes: it checks the state table and appends the history. */
export async function moveBooking(ctx, booking, action, { side, changes, details } = {}) {
  const status = requireBookingAction(ctx, booking, action, side);
  const moved = await updateBooking(ctx, booking, { ...changes, status });
  await recordEvent(ctx, moved, { action, side, details });
  return moved;
}

export function bookingNotice(booking, kind, values) {
  const { id, organizerId, talentId, title, stageName, fee, currency, performanceAt, timeZone } =
    booking;
  return {
    to: { organizerId, talentId },
    kind,
    subject: { type: "booking", id },
    values: { title, act: stageName, fee, currency, startAt: performanceAt, timeZone, ...values },
  };
}

/** Tells both sides. A representative's actions reach the act's owner this way too. */
export const tellParties = (ctx, booking, kind, values) =>
  notify(ctx, bookingNotice(booking, kind, values));

/** Whether this very request, sent earlier with the same Idempotency-Key, has already taken effect. */
export const tookEffect = async (ctx, bookingId) =>
  Boolean(ctx.requestKey) &&
  (await ctx.db.$count(
    bookingEvents,
    and(eq(bookingEvents.bookingId, bookingId), eq(bookingEvents.requestKey, ctx.requestKey)),
  )) > 0;
