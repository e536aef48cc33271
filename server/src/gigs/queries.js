import { scoreMatch } from "@talent-booking/domain/matching";
import { toPercent } from "@talent-booking/domain/money";
import { splitCharge } from "@talent-booking/domain/settlement";
import { gigStatusAt, gigTable } from "@talent-booking/domain/states/gig";
import { allowedActions } from "@talent-booking/domain/states/machine";
import { and, eq, gt, ne, not, sql } from "drizzle-orm";
import { users } from "../accounts/tables.js";
import { organizerSummary } from "../accounts/organizers.js";
import { availabilityOn } from "../availability/labels.js";
import { bidIsPending } from "../bids/conditions.js";
import { latestBids } from "../bids/queries.js";
import { bids } from "../bids/tables.js";
import { bookings } from "../bookings/tables.js";
import { mayRunAt, storedColumns } from "../platform/columns.js";
import { found } from "../platform/errors.js";
import { soonestFirstList } from "../platform/paging.js";
import { statement, firstRow } from "../platform/statements.js";
import { mayActFor, selectActs } from "../talent/authority.js";
import { actSummary } from "../talent/queries.js";
import { talents } from "../talent/tables.js";
import { holdsSlot } from "./slots.js";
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
  pendingCount: countBids(bidIsPending),
  unseenCount: countBids(sql`${bidIsPending} and ${bids.seenAt} is null`),
  shortlistCount: countBids(sql`${bidIsPending} and ${bids.shortlisted}`),
};

function presentOwnGig(ctx, row) {
  const now = ctx.clock.now();
  const gig = { ...row, status: gigStatusAt(row, now) };
  return { ...gig, actions: allowedActions(gigTable, gig, "organizer", now) };
}

export const listOwnGigs = soonestFirstList(
  gigs,
  "startAt",
  ({ db, user, clock }, _filters, { group }) => {
    const isCurrent = and(gt(gigs.endAt, clock.now()), ne(gigs.status, "cancelled"));
    return {
      select: db.select({ ...gigColumns, ...ownGigCounts }).from(gigs),
      where: and(
        eq(gigs.organizerId, user.id),
        { current: and(isCurrent, mayRunAt(gigs.startAt, clock.now())), past: not(isCurrent) }[
          group
        ],
      ),
    };
  },
  presentOwnGig,
);

const heldSlots = statement(({ db }, { gigId }) =>
  db
    .select({
      bookingId: bookings.id,
      status: bookings.status,
      fee: bookings.fee,
      talent: actSummary,
    })
    .from(bookings)
    .innerJoin(talents, eq(talents.id, bookings.talentId))
    .where(and(eq(bookings.gigId, gigId), holdsSlot))
    .orderBy(bookings.id),
);

async function lineupOf(ctx, gig) {
  const lineup = gig.slotsFilled > 0 ? await heldSlots(ctx, { gigId: gig.id }) : [];
  return {
    lineup,
    committed: lineup.reduce((total, { fee }) => total + splitCharge({ fee }).charge, 0),
  };
}

const myActsOn = statement((ctx, days) =>
  selectActs(ctx, {
    availability: availabilityOn(talents.id, days),
    lastMessage: sql`coalesce((select ${bids.message} from ${bids} where ${bids.talentId} = ${talents.id} and ${bids.message} <> '' order by ${bids.id} desc limit 1), '')`,
  }).where(mayActFor(ctx.user, talents.id)),
);

/** How the gig stands for each act that the user may act for, best match first. */
async function actsFacing(ctx, gig) {
  const { firstDay, lastDay } = gig;
  const [acts, bidsByAct] = await Promise.all([
    myActsOn(ctx, { firstDay, lastDay }),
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

const findGig = firstRow(({ db, user }, { id }) =>
  db
    .select({
      ...gigColumns,
      ...(user.role === "organizer" && ownGigCounts),
      organizer: organizerSummary,
    })
    .from(gigs)
    .innerJoin(users, eq(users.id, gigs.organizerId))
    .where(eq(gigs.id, id)),
);

export async function getGig(ctx, id) {
  const row = await findGig(ctx, { id });
  if (found(row).organizerId === ctx.user.id)
    return { ...presentOwnGig(ctx, row), ...(await lineupOf(ctx, row)) };

  const { pendingCount, unseenCount, shortlistCount, ...gig } = row;
  const status = gigStatusAt(gig, ctx.clock.now());
  if (ctx.user.role === "organizer") return { ...gig, status, actions: [] };
  return {
    ...gig,
    status,
    actions: status === "open" ? ["bid"] : [],
    acts: await actsFacing(ctx, gig),
  };
}
