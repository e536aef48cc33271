import { and, eq, gt, ne, sql } from "drizzle-orm";
import { users } from "../accounts/tables.js";
import { publicNameOf } from "../accounts/users.js";
import { bidIsPending } from "../bids/conditions.js";
import { bids } from "../bids/tables.js";
import { gigs } from "../gigs/tables.js";
import { announce } from "../notifications/notify.js";
import { counterLeftBehind, offerIsLive } from "../offers/conditions.js";
import { offers } from "../offers/tables.js";
import { found } from "../platform/errors.js";
import { statement } from "../platform/statements.js";
import { isActiveLinkOf } from "./links.js";
import { keptCommitments, rosterLinks } from "./tables.js";

const isNotKept = (id) =>
  sql`not exists (select from ${keptCommitments} where ${keptCommitments.subjectId} = ${id})`;

const leftBids = ({ db, user, clock }) =>
  db
    .select({
      id: bids.id,
      kind: sql`'bid'`,
      subjectId: gigs.id,
      title: gigs.title,
      startAt: gigs.startAt,
      timeZone: gigs.timeZone,
      amount: bids.amount,
      currency: bids.currency,
      commissionBp: bids.commissionBp,
      agencyName: publicNameOf(users),
    })
    .from(bids)
    .innerJoin(gigs, eq(gigs.id, bids.gigId))
    .innerJoin(users, eq(users.id, bids.placedByUserId))
    .where(
      and(
        eq(bids.talentId, user.talentId),
        bidIsPending,
        gt(gigs.startAt, clock.now()),
        ne(bids.placedByUserId, user.id),
        sql`${bids.placedByUserId} not in (select ${rosterLinks.repUserId} from ${rosterLinks} where ${isActiveLinkOf(user.talentId)})`,
        isNotKept(bids.id),
      ),
    );

const leftCounters = (ctx) =>
  ctx.db
    .select({
      id: offers.id,
      kind: sql`'counter'`,
      subjectId: offers.id,
      title: offers.title,
      startAt: offers.eventDate,
      timeZone: offers.timeZone,
      amount: offers.counterAmount,
      currency: offers.currency,
      commissionBp: offers.commissionBp,
      agencyName: publicNameOf(users),
    })
    .from(offers)
    .innerJoin(users, eq(users.id, offers.counteredByUserId))
    .where(
      and(
        eq(offers.talentId, ctx.user.talentId),
        offerIsLive(ctx),
        counterLeftBehind(ctx.user),
        isNotKept(offers.id),
      ),
    );

/** For an act's owner: the bids and counters that former representatives left pending. */
export const selectLeftPending = (ctx) => leftBids(ctx).unionAll(leftCounters(ctx));

export const listLeftPending = statement(selectLeftPending);

export async function keepLeftPending(ctx, id) {
  found((await listLeftPending(ctx)).find((item) => item.id === id));
  await ctx.db.insert(keptCommitments).values({ subjectId: id }).onConflictDoNothing();
  await announce(ctx);
}
