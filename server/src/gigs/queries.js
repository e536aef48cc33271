import { scoreMatch } from "@talent-booking/domain/matching";
import { toPercent } from "@talent-booking/domain/money";
import { splitCharge } from "@talent-booking/domain/settlement";
import { gigStatusAt, gigTable } from "@talent-booking/domain/states/gig";
import { allowedActions } from "@talent-booking/domain/states/machine";
import { and, eq, gt, ne, not, sql } from "drizzle-orm";
import { users } from "../accounts/tables.js";
import { organizerSummary } from "../accounts/organizers.js";
import { availabilityOn } from "../availability/labels.js";
import { latestBids } from "../bids/queries.js";
import { bids } from "../bids/tables.js";
import { bookings } from "../bookings/tables.js";
import { storedColumns } from "../platform/columns.js";
import { found } from "../platform/errors.js";
import { newestFirst, pageOf } from "../platform/paging.js";
import { mayActFor, selectActs } from "../talent/authority.js";
import { actSummary } from "../talent/queries.js";
import { talents } from "../talent/tables.js";
import { gigs } from "./tables.js";

// Nested so that columns keep their table's name even in a one-table select.
const countBids = (condition) =>
  sql`${sql`(select count(*)::int from ${bids} where ${bids.gigId} = ${gigs.id} and ${condition})`}`;

/** The columns of `gigShape`. Rivals see how many bids there are, and nothing else of them. */
export const gigColumns = {
  ...storedColumns(gigs),
  bidCount: countBids(sql`${bids.status} in ('pending', 'accepted')`),
};

const ownGigCounts = {
  pendingCount: countBids(sql`${bids.status} = 'pending'`),
  unseenCount: countBids(sql`${bids.status} = 'pending' and ${bids.seenAt} is null`),
  shortlistCount: countBids(sql`${bids.status} = 'pending' and ${bids.shortlisted}`),
};

function presentOwnGig(ctx, row) {
  const now = ctx.clock.now();
  const gig = { ...row, status: gigStatusAt(row, now) };
  return { ...gig, actions: allowedActions(gigTable, gig, "organizer", now) };
}

export async function listOwnGigs(ctx, { group, cursor, limit }) {
  const { after, order } = newestFirst(gigs.id, cursor);
  const isCurrent = and(gt(gigs.endAt, ctx.clock.now()), ne(gigs.status, "cancelled"));
  const rows = await ctx.db
    .select({ ...gigColumns, ...ownGigCounts })
    .from(gigs)
    .where(
      and(
        eq(gigs.organizerId, ctx.user.id),
        { current: isCurrent, past: not(isCurrent) }[group],
        after,
      ),
    )
    .orderBy(order)
    .limit(limit + 1);
  return pageOf(
    rows,
    limit,
    ({ id }) => id,
    (row) => presentOwnGig(ctx, row),
  );
}

async function lineupOf(ctx, gig) {
  const lineup = await ctx.db
    .select({
      bookingId: bookings.id,
      status: bookings.status,
      fee: bookings.fee,
      talent: actSummary,
    })
    .from(bookings)
    .innerJoin(talents, eq(talents.id, bookings.talentId))
    .where(and(eq(bookings.gigId, gig.id), ne(bookings.status, "cancelled")))
    .orderBy(bookings.id);
  return {
    lineup,
    committed: lineup.reduce((total, { fee }) => total + splitCharge({ fee }).charge, 0),
  };
}

/** How the gig stands for each act that the user may act for, best match first. */
async function actsFacing(ctx, gig) {
  const [acts, bidsByAct] = await Promise.all([
    selectActs(ctx, {
      availability: availabilityOn(talents.id, gig),
      lastMessage: sql`coalesce((select ${bids.message} from ${bids} where ${bids.talentId} = ${talents.id} and ${bids.message} <> '' order by ${bids.id} desc limit 1), '')`,
    }).where(mayActFor(ctx.user, talents.id)),
    latestBids(ctx, gig.id),
  ]);
  return acts
    .map((act) => ({
      ...act,
      talentId: act.id,
      commissionPct: toPercent(act.commissionBp),
      score: scoreMatch(act, gig).score,
      bid: bidsByAct.get(act.id) ?? null,
    }))
    .sort((a, b) => b.score - a.score);
}

export async function getGig(ctx, id) {
  const isOrganizer = ctx.user.role === "organizer";
  const [row] = await ctx.db
    .select({ ...gigColumns, ...(isOrganizer && ownGigCounts), organizer: organizerSummary })
    .from(gigs)
    .innerJoin(users, eq(users.id, gigs.organizerId))
    .where(eq(gigs.id, id));
  if (found(row).organizerId === ctx.user.id)
    return { ...presentOwnGig(ctx, row), ...(await lineupOf(ctx, row)) };

  const { pendingCount, unseenCount, shortlistCount, ...gig } = row;
  const status = gigStatusAt(gig, ctx.clock.now());
  if (isOrganizer) return { ...gig, status, actions: [] };
  return {
    ...gig,
    status,
    actions: status === "open" ? ["bid"] : [],
    acts: await actsFacing(ctx, gig),
  };
}
