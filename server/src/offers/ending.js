import { decide } from "@talent-booking/domain/states/machine";
import {
  LIVE_OFFER_STATUSES,
  OFFER_ENDINGS,
  offerTable,
} from "@talent-booking/domain/states/offer";
import { and, eq, getTableColumns, lte, sql } from "drizzle-orm";
import { makeThreadReadOnly } from "../chat/threads.js";
import { notify } from "../notifications/notify.js";
import { isOneOf } from "../platform/columns.js";
import { statement } from "../platform/statements.js";
import { talents } from "../talent/tables.js";
import { offerIsLive } from "./conditions.js";
import { offerNotice } from "./notices.js";
import { offers } from "./tables.js";

function endingOf({ db, clock }, where, endReason) {
  const { to } = decide(offerTable, OFFER_ENDINGS[endReason], { status: "sent" }, "system");
  return db
    .update(offers)
    .set({ status: to, endReason, endedAt: sql`least(${offers.expiresAt}, ${clock.now()})` })
    .from(talents)
    .where(and(eq(talents.id, offers.talentId), where))
    .returning({ ...getTableColumns(offers), stageName: talents.stageName });
}

async function wrapUp(ctx, ended) {
  for (const { threadId } of ended) await makeThreadReadOnly(ctx, threadId);
  await notify(ctx, ...ended.map((offer) => offerNotice(offer, offer.endReason)));
}

const endUnanswered = async (ctx, where, endReason) =>
  wrapUp(ctx, await endingOf(ctx, where, endReason));

/**
 * Ends the live offers that meet `where`, for one of the reasons in `OFFER_ENDINGS`, inside the
 * caller's transaction. Their threads become read-only, and everyone but the actor is told.
 */
export const endOffersWhere = (ctx, where, endReason) =>
  endUnanswered(ctx, and(where, offerIsLive(ctx)), endReason);

// Prepared, since every accepted bid runs it.
const endOnGig = statement((ctx, { gigId, talentId }, { endReason }) =>
  endingOf(
    ctx,
    and(eq(offers.gigId, gigId), talentId && eq(offers.talentId, talentId), offerIsLive(ctx)),
    endReason,
  ),
);

/** Ends the live offers for a gig that the caller has locked: all of them, or one act's. */
export const endGigOffers = async (ctx, gig, endReason, talentId) =>
  wrapUp(ctx, await endOnGig(ctx, { gigId: gig.id, talentId }, { endReason }));

export const expireOfferIfDue = (ctx, id) =>
  endUnanswered(
    ctx,
    and(
      eq(offers.id, id),
      isOneOf(offers.status, LIVE_OFFER_STATUSES),
      lte(offers.expiresAt, ctx.clock.now()),
    ),
    "timed_out",
  );
