import { gigStatusAt } from "@talent-booking/domain/states/gig";
import { and, desc, eq, gte, isNull } from "drizzle-orm";
import { gigNotice } from "../gigs/state.js";
import { gigs } from "../gigs/tables.js";
import { notify } from "../notifications/notify.js";
import { firstRow, statement } from "../platform/statements.js";
import { rosterLinks } from "../roster/tables.js";
import { activeLink } from "../talent/authority.js";
import { talents } from "../talent/tables.js";
import { liveBidStatus } from "./cards.js";
import { travelsTo } from "./geoSql.js";
import { scoreSql } from "./scoreSql.js";
import { gigMarks } from "./tables.js";

const NOTICES_AT_ONCE = 500;

const gigById = firstRow(({ db }, { gigId }) => db.select().from(gigs).where(eq(gigs.id, gigId)));

const marksOn = statement(({ db }, { gigId }) =>
  db.select().from(gigMarks).where(eq(gigMarks.gigId, gigId)),
);

const actsToAlert = statement((ctx, gig) => {
  const score = scoreSql(talents, gig);
  return ctx.db
    .select({
      stageName: talents.stageName,
      ownerUserId: talents.ownerUserId,
      repUserId: rosterLinks.repUserId,
      score,
    })
    .from(talents)
    .leftJoin(rosterLinks, activeLink)
    .where(
      and(
        travelsTo(talents, gig),
        gte(score, talents.alertThreshold),
        isNull(liveBidStatus(talents.id, gig.id)),
      ),
    )
    .orderBy(desc(score), talents.id);
});

function actsByUser(acts) {
  const byUser = new Map();
  for (const act of acts) {
    for (const userId of [act.ownerUserId, act.repUserId].filter(Boolean)) {
      if (!byUser.has(userId)) byUser.set(userId, []);
      byUser.get(userId).push(act);
    }
  }
  return byUser;
}

/** Each person hears of a gig once, however many of their acts it suits and however often it is edited. */
export async function sendMatchAlerts(ctx, gigId) {
  const gig = await gigById(ctx, { gigId });
  if (gigStatusAt(gig, ctx.clock.now()) !== "open") return;

  const readers = actsByUser(await actsToAlert(ctx, gig));
  // Whoever saved or hid the gig has seen it.
  for (const { userId } of await marksOn(ctx, { gigId })) readers.delete(userId);

  const notices = [...readers].map(([userId, [best, ...others]]) => ({
    ...gigNotice(
      gig,
      "matches.found",
      { userId },
      {
        act: best.stageName,
        count: others.length,
        score: Math.round(best.score),
        city: gig.city,
        startAt: gig.startAt,
        budget: gig.budgetMax,
      },
    ),
    once: "alert",
  }));
  for (let start = 0; start < notices.length; start += NOTICES_AT_ONCE) {
    await notify(ctx, ...notices.slice(start, start + NOTICES_AT_ONCE));
  }
}
