import { and, eq, gt, notInArray, sql } from "drizzle-orm";
import { users } from "../accounts/tables.js";
import { publicNameOf } from "../accounts/users.js";
import { bids } from "../bids/tables.js";
import { gigs } from "../gigs/tables.js";
import { announce } from "../notifications/notify.js";
import { found } from "../platform/errors.js";
import { isActiveLinkOf } from "./links.js";
import { keptCommitments, rosterLinks } from "./tables.js";

/** Made by someone who no longer acts for the owner, who has not yet chosen to keep it. */
const awaitsReview = ({ user }, id, madeBy) =>
  and(
    sql`${madeBy} <> ${user.id}`,
    notInArray(
      madeBy,
      sql`(select ${rosterLinks.repUserId} from ${rosterLinks} where ${isActiveLinkOf(user.talentId)})`,
    ),
    sql`not exists (select from ${keptCommitments} where ${keptCommitments.subjectId} = ${id})`,
  );

/** For an act's owner: the bids and counters that former representatives left pending. */
export const selectLeftPending = (ctx) =>
  ctx.db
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
        eq(bids.talentId, ctx.user.talentId),
        eq(bids.status, "pending"),
        gt(gigs.startAt, ctx.clock.now()),
        awaitsReview(ctx, bids.id, bids.placedByUserId),
      ),
    );

export async function keepLeftPending(ctx, id) {
  found((await selectLeftPending(ctx)).find((item) => item.id === id));
  await ctx.db.insert(keptCommitments).values({ subjectId: id }).onConflictDoNothing();
  await announce(ctx);
}
