import { distanceKm } from "@talent-booking/domain/geo";
import { toPercent } from "@talent-booking/domain/money";
import { id as idSchema, instant } from "@talent-booking/domain/schemas/fields";
import { allowedActions } from "@talent-booking/domain/states/machine";
import { offerAt, offerTable, turnOf } from "@talent-booking/domain/states/offer";
import { and, desc, eq, getTableColumns, isNotNull, isNull, lt, not, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import * as z from "zod";
import { organizerSummary } from "../accounts/organizers.js";
import { users } from "../accounts/tables.js";
import { publicNameOf } from "../accounts/users.js";
import { availabilityOn, overlapsBooking, overlapWarnings } from "../availability/labels.js";
import { found } from "../platform/errors.js";
import { pageOf, readCursor } from "../platform/paging.js";
import { firstRow, statement } from "../platform/statements.js";
import { rosterLinks } from "../roster/tables.js";
import { activeLink, isPartyTo, sideOf } from "../talent/authority.js";
import { actSummary } from "../talent/queries.js";
import { talents } from "../talent/tables.js";
import { counterLeftBehind, offerIsLive } from "./conditions.js";
import { historyOf } from "./history.js";
import { offers } from "./tables.js";

const counterer = alias(users, "counterer");
const ender = alias(users, "ender");

function selectOffers(ctx, where) {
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
      availability: availabilityOn(offers.talentId, offers),
      overlaps: overlapsBooking(offers.talentId, offers.eventDate, offers.endAt),
    })
    .from(offers)
    .innerJoin(talents, eq(talents.id, offers.talentId))
    .innerJoin(users, eq(users.id, offers.organizerId))
    .leftJoin(rosterLinks, activeLink)
    .leftJoin(counterer, eq(counterer.id, offers.counteredByUserId))
    .leftJoin(ender, eq(ender.id, offers.endedByUserId))
    .where(and(isPartyTo(ctx.user, offers), where));
}

function presentOffer(ctx, { home, currentBp, availability, overlaps, ...row }) {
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
      availability,
      commissionPct: toPercent(offer.commissionBp ?? currentBp ?? 0),
    }),
    actions: allowedActions(offerTable, offer, side, now),
    warnings: overlapWarnings(ctx, overlaps && turn),
  };
}

const offerById = firstRow((ctx, { id }) => selectOffers(ctx, eq(offers.id, id)));

export const getOffer = async (ctx, id) => presentOffer(ctx, found(await offerById(ctx, { id })));

function filtersOf({ talentId, gigId, countered }) {
  const hasCounter = countered ? isNotNull : isNull;
  return and(
    talentId && eq(offers.talentId, talentId),
    gigId && eq(offers.gigId, gigId),
    countered === undefined ? undefined : hasCounter(offers.counterAmount),
  );
}

// A position among the live offers has an expiry; one among the ended ones has not.
const position = z.object({ id: idSchema, expiresAt: instant.optional() });

const liveOffers = statement((ctx, { lastId, lastExpiry, rows, ...filters }) => {
  const after = lastId && sql`(${offers.expiresAt}, ${offers.id}) > (${lastExpiry}, ${lastId})`;
  return selectOffers(ctx, and(filtersOf(filters), offerIsLive(ctx), after))
    .orderBy(offers.expiresAt, offers.id)
    .limit(rows);
});

const endedOffers = statement((ctx, { lastId, rows, ...filters }) =>
  selectOffers(ctx, and(filtersOf(filters), not(offerIsLive(ctx)), lastId && lt(offers.id, lastId)))
    .orderBy(desc(offers.id))
    .limit(rows),
);

/** Live offers, the soonest to expire first; then ended ones, newest first. */
export async function listOffers(ctx, { cursor, limit, ...filters }) {
  const { id: lastId, expiresAt: lastExpiry } = readCursor(cursor, position) ?? {};
  const isPastLive = lastId && !lastExpiry;
  // One reading of the clock, so that no offer is in both parts.
  const now = ctx.clock.now();
  const frozen = { ...ctx, clock: { now: () => now } };

  const live = isPastLive
    ? []
    : await liveOffers(frozen, { ...filters, lastId, lastExpiry, rows: limit + 1 });
  const rows = limit + 1 - live.length;
  const ended =
    rows > 0 ? await endedOffers(frozen, { ...filters, rows, ...(isPastLive && { lastId }) }) : [];
  return pageOf(
    [...live, ...ended].map((row) => presentOffer(frozen, row)),
    limit,
    ({ id, turn, expiresAt }) => ({ id, ...(turn && { expiresAt }) }),
  );
}

const countOf = (status) =>
  sql`count(*) filter (where ${offers.status} = ${status})`.mapWith(Number);

export const countLiveOffers = firstRow((ctx, filters) =>
  ctx.db
    .select({ sent: countOf("sent"), countered: countOf("countered") })
    .from(offers)
    .where(and(isPartyTo(ctx.user, offers), offerIsLive(ctx), filtersOf(filters))),
);
