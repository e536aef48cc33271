import { BOUNDARY_KM } from "@talent-booking/domain/geo";
import { requireCity } from "../cities/places.js";
import { givenRows } from "../platform/statementInput.js";
import { statement } from "../platform/statements.js";
import { requireAct } from "../talent/authority.js";
import { isActInScope } from "../talent/scope.js";
import { talents } from "../talent/tables.js";

const MAX_WORDS = 8;

export const PREFERENCE_TYPES = {
  categories: "text[]",
  feeMin: "bigint",
  feeMax: "bigint",
  currency: "text",
  lat: "float8",
  lng: "float8",
  travelRadiusKm: "float8",
  reachKm: "float8",
};

/** The acts of a search, inside a statement. */
export const act = givenRows("act", { talentId: "uuid", stageName: "text", ...PREFERENCE_TYPES });

const selectSearchers = statement((ctx, { talentId }) => {
  const { id, stageName, categories, feeMin, feeMax, currency, lat, lng, travelRadiusKm } = talents;
  const preferences = { categories, feeMin, feeMax, currency, lat, lng, travelRadiusKm };
  return ctx.db
    .select({ talentId: id, stageName, ...preferences })
    .from(talents)
    .where(isActInScope(ctx, id, talentId));
});

/** The named act, or else every act that the user may act for. */
async function searchers(ctx, talentId) {
  const acts = await selectSearchers(ctx, { talentId });
  if (talentId && acts.length === 0) await requireAct(ctx, talentId);
  return acts;
}

/** What stands in for the act's home, if anything. A representative's own position never does. */
function originOf({ role }, { cityId, lat, lng }) {
  if (role === "talent" && lat !== undefined) return { lat, lng };
  if (!cityId) return undefined;
  const city = requireCity(cityId);
  return { lat: city.lat, lng: city.lng };
}

/** A bound is a venue date or an instant; the kind that it is not stays open. */
function dateBound(bound, open) {
  const isInstant = bound?.includes("T");
  return [isInstant ? open : (bound ?? open), isInstant ? new Date(bound).toISOString() : open];
}

/** The distance filter can only narrow the act's radius. */
export const searchRadiusKm = ({ travelRadiusKm }, { maxDistanceKm = Infinity }) =>
  Math.min(travelRadiusKm, maxDistanceKm);

/** A query's acts, the `variant` of statement that it needs, and the `values` for its placeholders. */
export async function readSearch(ctx, query) {
  const origin = originOf(ctx.user, query);
  const acts = (await searchers(ctx, query.talentId)).map((searcher) => ({
    ...searcher,
    ...origin,
    reachKm: searchRadiusKm(searcher, query) + BOUNDARY_KM,
  }));
  const [fromDay, fromInstant] = dateBound(query.from, "-infinity");
  const [toDay, toInstant] = dateBound(query.to, "infinity");
  return {
    acts,
    variant: {
      severalActs: acts.length > 1,
      bounded: Boolean(query.from || query.to || query.minBudget),
      byCategory: Boolean(query.category),
      byWords: Boolean(query.q),
      freeOnly: Boolean(query.freeOnly),
    },
    values: {
      act: JSON.stringify(acts),
      userId: ctx.user.id,
      now: ctx.clock.now().toISOString(),
      words: query.q?.split(/\s+/, MAX_WORDS).join(" "),
      category: query.category,
      minBudget: query.minBudget ?? 0,
      fromDay,
      fromInstant,
      toDay,
      toInstant,
    },
  };
}
