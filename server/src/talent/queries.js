import { toPercent } from "@talent-booking/domain/money";
import { and, eq, exists, or, sql } from "drizzle-orm";
import { users } from "../accounts/tables.js";
import { bids } from "../bids/tables.js";
import { threads } from "../chat/tables.js";
import { findCity } from "../cities/gazetteer.js";
import { gigs } from "../gigs/tables.js";
import { payoutAccountIdOf } from "../payments/accounts.js";
import { found } from "../platform/errors.js";
import { statement, firstRow } from "../platform/statements.js";
import { rosterLinks } from "../roster/tables.js";
import { mayActFor, selectActs } from "./authority.js";
import { talents } from "./tables.js";

/** The columns of `actSummaryShape`, for rows that mention an act. */
export const actSummary = {
  id: talents.id,
  stageName: talents.stageName,
  photoUrl: talents.photoUrl,
  categories: talents.categories,
  city: talents.city,
  performedCount: talents.performedCount,
  cancelledCount: talents.cancelledCount,
};

/** Every offer and booking has a thread, so threads and bids cover all who deal with an act. */
function dealsWith({ db, user }) {
  return or(
    exists(
      db
        .select({ id: threads.id })
        .from(threads)
        .where(and(eq(threads.talentId, talents.id), eq(threads.organizerId, user.id))),
    ),
    exists(
      db
        .select({ id: bids.id })
        .from(bids)
        .innerJoin(gigs, eq(gigs.id, bids.gigId))
        .where(and(eq(bids.talentId, talents.id), eq(gigs.organizerId, user.id))),
    ),
  );
}

function selectProfiles(ctx) {
  return selectActs(ctx, {
    agencyName: users.agencyName,
    canManage: sql`${mayActFor(ctx.user, talents.id)}`,
    payoutAccountId: payoutAccountIdOf(ctx, talents.id),
  }).leftJoin(users, eq(users.id, rosterLinks.repUserId));
}

function presentProfile({ repUserId, commissionBp, alertThreshold, payoutAccountId, ...act }) {
  return {
    ...act,
    managedByRepId: repUserId,
    timeZone: findCity(act.cityId)?.timeZone ?? "UTC",
    ...(act.canManage && {
      commissionPct: toPercent(commissionBp),
      alertThreshold,
      payoutAccountId,
    }),
  };
}

const findProfile = firstRow((ctx, { id }) => {
  const visible = or(eq(talents.published, true), mayActFor(ctx.user, talents.id), dealsWith(ctx));
  return selectProfiles(ctx).where(and(eq(talents.id, id), visible));
});

export const getProfile = async (ctx, id) => presentProfile(found(await findProfile(ctx, { id })));

const myActs = statement((ctx) =>
  selectProfiles(ctx)
    .where(mayActFor(ctx.user, talents.id))
    .orderBy(sql`lower(${talents.stageName})`),
);

/** Every act that the user may act for, by name. */
export const listMyActs = async (ctx) => (await myActs(ctx)).map(presentProfile);
