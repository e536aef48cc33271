import { toPercent } from "@talent-booking/domain/money";
import { id as idSchema } from "@talent-booking/domain/schemas/fields";
import { bidAt, bidTable } from "@talent-booking/domain/states/bid";
import { allowedActions } from "@talent-booking/domain/states/machine";
import { and, asc, desc, eq, getTableColumns, inArray, ne, sql } from "drizzle-orm";
import * as z from "zod";
import { users } from "../accounts/tables.js";
import { publicNameOf } from "../accounts/users.js";
import { overlapsBooking, overlapWarnings } from "../availability/labels.js";
import { bookings } from "../bookings/tables.js";
import { gigs } from "../gigs/tables.js";
import { announce } from "../notifications/notify.js";
import { found } from "../platform/errors.js";
import { newestFirst, pageOf, readCursor } from "../platform/paging.js";
import { mayActFor, sideOf } from "../talent/authority.js";
import { actSummary } from "../talent/queries.js";
import { talents } from "../talent/tables.js";
import { bids } from "./tables.js";

/** Bids are sealed: only the gig's organizer and the bidder's own side see one. */
export const visibleBids = (user) =>
  user.role === "organizer" ? eq(gigs.organizerId, user.id) : mayActFor(user, bids.talentId);

const { id, title, startAt, endAt, timeZone, venueName, city, bidDeadline, status } =
  getTableColumns(gigs);

function selectBids(ctx, where) {
  return ctx.db
    .select({
      ...getTableColumns(bids),
      gig: { id, title, startAt, endAt, timeZone, venueName, city, bidDeadline, status },
      talent: actSummary,
      placedByName: publicNameOf(users),
      bookingStatus: bookings.status,
      overlaps: overlapsBooking(bids.talentId, gigs.startAt, gigs.endAt),
    })
    .from(bids)
    .innerJoin(gigs, eq(gigs.id, bids.gigId))
    .innerJoin(talents, eq(talents.id, bids.talentId))
    .innerJoin(users, eq(users.id, bids.placedByUserId))
    .leftJoin(bookings, eq(bookings.id, bids.bookingId))
    .where(and(visibleBids(ctx.user), where));
}

function presentBid(ctx, { shortlisted, commissionBp, overlaps, ...row }) {
  const now = ctx.clock.now();
  const side = sideOf(ctx.user);
  const bid = bidAt(row, row.gig, now);
  return {
    ...bid,
    ...(side === "organizer" ? { shortlisted } : { commissionPct: toPercent(commissionBp) }),
    actions: allowedActions(bidTable, bid, side, now),
    warnings: overlapWarnings(ctx, overlaps && bid.status === "pending"),
  };
}

export async function getBid(ctx, bidId) {
  const [row] = await selectBids(ctx, eq(bids.id, bidId));
  return presentBid(ctx, found(row));
}

/** Each of the user's acts' latest bid on a gig, by act id. */
export async function latestBids(ctx, gigId) {
  const rows = await selectBids(ctx, eq(bids.gigId, gigId)).orderBy(bids.id);
  return new Map(rows.map((row) => [row.talentId, presentBid(ctx, row)]));
}

const inState = ({ status, answered }) =>
  and(
    status && eq(bids.status, status),
    answered === undefined ? undefined : (answered ? ne : eq)(bids.status, "pending"),
  );

export async function listMyBids(ctx, { talentId, cursor, limit, ...state }) {
  const { after, order } = newestFirst(bids.id, cursor);
  const rows = await selectBids(
    ctx,
    and(talentId && eq(bids.talentId, talentId), inState(state), after),
  )
    .orderBy(order)
    .limit(limit + 1);
  return pageOf(
    rows,
    limit,
    (row) => row.id,
    (row) => presentBid(ctx, row),
  );
}

const SORTS = {
  match: { column: bids.score, field: "score", direction: desc, onward: sql`<` },
  lowest: { column: bids.amount, field: "amount", direction: asc, onward: sql`>` },
};

function sortedBy(sort, cursor) {
  if (!SORTS[sort]) {
    const { after, order } = newestFirst(bids.id, cursor);
    return { after, order: [order], positionOf: (row) => row.id };
  }
  const { column, field, direction, onward } = SORTS[sort];
  const last = readCursor(cursor, z.tuple([z.number(), idSchema]));
  return {
    after: last && sql`(${column}, ${bids.id}) ${onward} (${last[0]}::float8, ${last[1]})`,
    order: [direction(column), direction(bids.id)],
    positionOf: (row) => [row[field], row.id],
  };
}

async function markSeen(ctx, shown) {
  const unseen = shown.filter((bid) => !bid.seenAt);
  if (unseen.length === 0) return;
  await ctx.db
    .update(bids)
    .set({ seenAt: ctx.clock.now() })
    .where(
      inArray(
        bids.id,
        unseen.map((bid) => bid.id),
      ),
    );
  await announce(ctx, ...unseen.map(({ talentId }) => ({ talentId })));
}

/** The bids on a gig that this user may see. Showing a bid to the organizer marks it as seen. */
export async function listGigBids(ctx, gigId, { sort, shortlisted, cursor, limit, ...state }) {
  const isOrganizer = ctx.user.role === "organizer";
  found(
    await ctx.db.$count(
      gigs,
      and(eq(gigs.id, gigId), isOrganizer ? eq(gigs.organizerId, ctx.user.id) : undefined),
    ),
  );
  const { after, order, positionOf } = sortedBy(sort, cursor);
  const onShortlist = isOrganizer && shortlisted ? eq(bids.shortlisted, true) : undefined;
  const rows = await selectBids(ctx, and(eq(bids.gigId, gigId), inState(state), onShortlist, after))
    .orderBy(...order)
    .limit(limit + 1);
  const page = pageOf(rows, limit, positionOf, (row) => presentBid(ctx, row));
  if (isOrganizer) await markSeen(ctx, page.items);
  return page;
}
