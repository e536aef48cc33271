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
import { talents } from "../talent/tables.js";
import { offerIsLive } from "./conditions.js";
import { offerNotice } from "./notices.js";
import { offers } from "./tables.js";

async function endUnanswered(ctx, where, endReason) {
  const { to } = decide(offerTable, OFFER_ENDINGS[endReason], { status: "sent" }, "system");
  const ended = await ctx.db
    .update(offers)
    .set({ status: to, endReason, endedAt: sql`least(${offers.expiresAt}, ${ctx.clock.now()})` })
    .from(talents)
    .where(and(eq(talents.id, offers.talentId), where))
    .returning({ ...getTableColumns(offers), stageName: talents.stageName });
  for (const { threadId } of ended) await makeThreadReadOnly(ctx, threadId);
  await notify(ctx, ...ended.map((offer) => offerNotice(offer, endReason)));
}

/**
 * Ends the live offers that meet `where`, for one of the reasons in `OFFER_ENDINGS`, inside the
 * caller's transaction. Their threads become read-only, and everyone but the actor is told.
 */
export const endOffersWhere = (ctx, where, endReason) =>
  endUnanswered(ctx, and(where, offerIsLive(ctx)), endReason);

/** Ends the live offers for a gig that the caller has locked: all of them, or one act's. */
export const endGigOffers = (ctx, gig, endReason, talentId) =>
  endOffersWhere(
    ctx,
    and(eq(offers.gigId, gig.id), talentId && eq(offers.talentId, talentId)),
    endReason,
  );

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
