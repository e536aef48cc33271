import { scoreMatch } from "@talent-booking/domain/matching";
import { and, desc, eq, sql } from "drizzle-orm";
import { availabilityOn } from "../availability/labels.js";
import { reachBox } from "../directory/indexing.js";
import { gigNotice, lockOwnGig } from "../gigs/state.js";
import { gigs } from "../gigs/tables.js";
import { notify } from "../notifications/notify.js";
import { transact } from "../platform/context.js";
import { conflict, found } from "../platform/errors.js";
import { pageOf } from "../platform/paging.js";
import { firstRow, statement } from "../platform/statements.js";
import { actSummary } from "../talent/queries.js";
import { talents } from "../talent/tables.js";
import { liveBidStatus } from "./cards.js";
import { travelsTo } from "./geoSql.js";
import { scorePaging } from "./ranking.js";
import { scoreSql } from "./scoreSql.js";
import { gigInvitations } from "./tables.js";

const MAX_INVITATIONS = 500;

const isInvited = (gigId) =>
  sql`${sql`exists (select from ${gigInvitations} where ${gigInvitations.gigId} = ${gigId} and ${gigInvitations.talentId} = ${talents.id})`}`;

const ownGig = firstRow(({ db, user }, { gigId }) =>
  db
    .select()
    .from(gigs)
    .where(and(eq(gigs.id, gigId), eq(gigs.organizerId, user.id))),
);

const actsSuiting = statement(({ db }, { afterScore, afterId, pageSize, ...gig }) => {
  const score = scoreSql(talents, gig);
  const { feeMin, feeMax, currency, lat, lng, travelRadiusKm } = talents;
  return db
    .select({
      ...actSummary,
      ...{ feeMin, feeMax, currency, lat, lng, travelRadiusKm, score },
      availability: availabilityOn(talents.id, gig),
      bidStatus: liveBidStatus(talents.id, gig.id),
      invited: isInvited(gig.id),
    })
    .from(talents)
    .where(
      and(
        sql`${talents.published} and ${reachBox} @> box(point(${gig.lng}, ${gig.lat}))`,
        travelsTo(talents, gig),
        sql`(-${score}, ${talents.id}) > (-${afterScore}::float8, ${afterId})`,
      ),
    )
    .orderBy(desc(score), talents.id)
    .limit(pageSize);
});

/** Published acts that would travel to the organizer's gig, by the score that they see for it. */
export async function suggestActs(ctx, gigId, query) {
  const gig = found(await ownGig(ctx, { gigId }));
  const acts = await actsSuiting(ctx, { ...gig, ...scorePaging(query) });
  return pageOf(
    acts,
    query.limit,
    (act) => [act.score, act.id],
    (act) => ({ ...scoreMatch(act, gig), ...act }),
  );
}

/** Asks a published act to bid. Asking again changes nothing and tells nobody. */
export function inviteToBid(ctx, gigId, { talentId }) {
  return transact(ctx, async (ctx) => {
    const gig = await lockOwnGig(ctx, gigId);
    if (gig.status !== "open") throw conflict("bidding_closed");
    const [act] = await ctx.db
      .select({ stageName: talents.stageName, invited: isInvited(gigId) })
      .from(talents)
      .where(and(eq(talents.id, talentId), eq(talents.published, true)));
    if (found(act).invited) return { gigId, talentId };

    const sent = await ctx.db.$count(gigInvitations, eq(gigInvitations.gigId, gigId));
    if (sent >= MAX_INVITATIONS) throw conflict("too_many_invitations", { max: MAX_INVITATIONS });
    await ctx.db.insert(gigInvitations).values({ gigId, talentId, createdAt: ctx.clock.now() });
    const values = { act: act.stageName, deadline: gig.bidDeadline };
    await notify(ctx, gigNotice(gig, "matches.invited", { talentId }, values));
    return { gigId, talentId };
  });
}
