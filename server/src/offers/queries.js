import { distanceKm } from "@talent-booking/domain/geo";
import { toPercent } from "@talent-booking/domain/money";
import { allowedActions } from "@talent-booking/domain/states/machine";
import { offerAt, offerTable, turnOf } from "@talent-booking/domain/states/offer";
import { and, eq, getTableColumns, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { organizerSummary } from "../accounts/organizers.js";
import { users } from "../accounts/tables.js";
import { publicNameOf } from "../accounts/users.js";
import { availabilityOn, overlapsBooking, overlapWarnings } from "../availability/labels.js";
import { found } from "../platform/errors.js";
import { firstRow } from "../platform/statements.js";
import { rosterLinks } from "../roster/tables.js";
import { activeLink, isPartyTo, sideOf } from "../talent/authority.js";
import { actSummary } from "../talent/queries.js";
import { talents } from "../talent/tables.js";
import { counterLeftBehind, offerIsLive } from "./conditions.js";
import { historyOf } from "./history.js";
import { offers } from "./tables.js";

const counterer = alias(users, "counterer");
const ender = alias(users, "ender");

// The calendar matters only while an offer can still be accepted.
const whileLive = (ctx, value) => sql`case when ${offerIsLive(ctx)} then ${value} end`;

export function selectOffers(ctx) {
  return ctx.db
    .select({
      ...getTableColumns(offers),
      talent: actSummary,
      organizer: organizerSummary,
      home: { lat: talents.lat, lng: talents.lng, radiusKm: talents.travelRadiusKm },
      currentBp: rosterLinks.commissionBp,
      counteredByName: publicNameOf(counterer),
      endedByName: publicNameOf(ender),
      counterLeftBehind: counterLeftBehind(ctx.user),
      ...(sideOf(ctx.user) === "talent" && {
        availability: whileLive(ctx, availabilityOn(offers.talentId, offers)),
      }),
      overlaps: whileLive(ctx, overlapsBooking(offers.talentId, offers.eventDate, offers.endAt)),
    })
    .from(offers)
    .innerJoin(talents, eq(talents.id, offers.talentId))
    .innerJoin(users, eq(users.id, offers.organizerId))
    .leftJoin(rosterLinks, activeLink)
    .leftJoin(counterer, eq(counterer.id, offers.counteredByUserId))
    .leftJoin(ender, eq(ender.id, offers.endedByUserId));
}

export function presentOffer(ctx, { home, currentBp, overlaps, ...row }) {
  const now = ctx.clock.now();
  const side = sideOf(ctx.user);
  const offer = offerAt(row, now);
  const turn = turnOf(offer);
  const history = historyOf(offer);
  const km = distanceKm(home, offer);
  return {
    ...offer,
    turn,
    history,
    placedByUserId: history.findLast((step) => step.side === "talent")?.userId ?? null,
    distanceKm: km,
    inRadius: km <= home.radiusKm,
    ...(side === "talent" && {
      commissionPct: toPercent(offer.commissionBp ?? currentBp ?? 0),
    }),
    actions: allowedActions(offerTable, offer, side, now),
    warnings: overlapWarnings(ctx, overlaps && turn),
  };
}

const offerById = firstRow((ctx, { id }) =>
  selectOffers(ctx).where(and(eq(offers.id, id), isPartyTo(ctx.user, offers))),
);

export const getOffer = async (ctx, id) => presentOffer(ctx, found(await offerById(ctx, { id })));
