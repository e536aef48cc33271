import { LIVE_OFFER_STATUSES } from "@talent-booking/domain/states/offer";
import { and, eq, gt, sql } from "drizzle-orm";
import { isOneOf } from "../platform/columns.js";
import { rosterLinks } from "../roster/tables.js";
import { isPartyTo, linkIsActive, sideOf } from "../talent/authority.js";
import { offers } from "./tables.js";

/** Waiting for an answer by the clock, whether or not the expiry job has run. */
export const offerIsLive = (ctx) =>
  and(isOneOf(offers.status, LIVE_OFFER_STATUSES), gt(offers.expiresAt, ctx.clock.now()));

/** The live offers and counters that this user's side must answer. */
export const offerAwaitsUser = (ctx) =>
  and(
    isPartyTo(ctx.user, offers),
    offerIsLive(ctx),
    eq(offers.status, sideOf(ctx.user) === "organizer" ? "countered" : "sent"),
  );

/** For an act's owner: the counter was made by a representative that the act no longer has. */
export function counterLeftBehind(user) {
  if (user?.role !== "talent") return sql`false`;
  const stillRepresents = sql`exists (select from ${rosterLinks} where ${rosterLinks.talentId} = ${offers.talentId} and ${rosterLinks.repUserId} = ${offers.counteredByUserId} and ${linkIsActive})`;
  return sql`(${offers.status} = 'countered' and ${offers.counteredByUserId} <> ${user.id} and not ${stillRepresents})`;
}
