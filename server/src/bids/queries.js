import { toPercent } from "@talent-booking/domain/money";
import { bidAt, bidTable } from "@talent-booking/domain/states/bid";
import { allowedActions } from "@talent-booking/domain/states/machine";
import { and, eq, getTableColumns, ne, sql } from "drizzle-orm";
import { users } from "../accounts/tables.js";
import { publicNameOf } from "../accounts/users.js";
import { overlapsBooking, overlapWarnings } from "../availability/labels.js";
import { bookings } from "../bookings/tables.js";
import { gigs } from "../gigs/tables.js";
import { pickColumns } from "../platform/columns.js";
import { found } from "../platform/errors.js";
import { newestFirstList } from "../platform/paging.js";
import { firstRow, statement } from "../platform/statements.js";
import { mayActFor, sideOf } from "../talent/authority.js";
import { actSummary } from "../talent/queries.js";
import { talents } from "../talent/tables.js";
import { bidIsPending } from "./conditions.js";
import { bids } from "./tables.js";

/** Bids are sealed: only the gig's organizer and the bidder's own side see one. */
export const visibleBids = (user) =>
  user.role === "organizer" ? eq(gigs.organizerId, user.id) : mayActFor(user, bids.talentId);

export const gigOfBid = pickColumns(
  gigs,
  "id",
  "title",
  "startAt",
  "endAt",
  "timeZone",
  "venueName",
  "city",
  "bidDeadline",
  "status",
);

export function selectBids(ctx) {
  return ctx.db
    .select({
      ...getTableColumns(bids),
      gig: gigOfBid,
      talent: actSummary,
      placedByName: publicNameOf(users),
      bookingStatus: bookings.status,
      overlaps: sql`${bidIsPending} and ${overlapsBooking(bids.talentId, gigs.startAt, gigs.endAt)}`,
    })
    .from(bids)
    .innerJoin(gigs, eq(gigs.id, bids.gigId))
    .innerJoin(talents, eq(talents.id, bids.talentId))
    .innerJoin(users, eq(users.id, bids.placedByUserId))
    .leftJoin(bookings, eq(bookings.id, bids.bookingId));
}

export function presentBid(ctx, { shortlisted, commissionBp, overlaps, ...row }) {
  const now = ctx.clock.now();
  const side = sideOf(ctx.user);
  const bid = bidAt(row, row.gig, now);
  return {
    actions: allowedActions(bidTable, bid, side, now),
    warnings: overlapWarnings(ctx, overlaps && bid.status === "pending"),
    ...(side === "organizer" ? { shortlisted } : { commissionPct: toPercent(commissionBp) }),
    ...bid,
  };
}

const findBid = firstRow((ctx, { bidId }) =>
  selectBids(ctx).where(and(visibleBids(ctx.user), eq(bids.id, bidId))),
);

export const getBid = async (ctx, bidId) => presentBid(ctx, found(await findBid(ctx, { bidId })));

const myBidsOn = statement((ctx, { gigId }) =>
  selectBids(ctx)
    .where(and(visibleBids(ctx.user), eq(bids.gigId, gigId)))
    .orderBy(bids.id),
);

/** Each of the user's acts' latest bid on a gig, by act id. */
export async function latestBids(ctx, gigId) {
  return new Map(
    (await myBidsOn(ctx, { gigId })).map((row) => [row.talentId, presentBid(ctx, row)]),
  );
}

export const bidsInState = ({ status, answered }) =>
  and(
    status && eq(bids.status, status),
    answered === undefined ? undefined : (answered ? ne : eq)(bids.status, "pending"),
  );

export const listMyBids = newestFirstList(
  bids.id,
  (ctx, { talentId, ...state }) => ({
    select: selectBids(ctx),
    where: and(visibleBids(ctx.user), talentId && eq(bids.talentId, talentId), bidsInState(state)),
  }),
  presentBid,
);
