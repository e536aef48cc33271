import { BOUNDARY_KM, distanceKm, MAX_RADIUS_KM } from "./geo.js";

export const POINTS = { category: 40, distance: 30, budget: 30 };

/** How a gig's budget stands to an act's fee range. A missing bound is open-ended. */
export function budgetFit({ feeMin, feeMax, currency }, gig) {
  if (feeMin == null && feeMax == null) return "noRange";
  if (currency !== gig.currency) return "otherCurrency";
  if (feeMin != null && gig.budgetMax < feeMin) return "below";
  if (feeMax != null && gig.budgetMin > feeMax) return "above";
  return "overlaps";
}

/** The match score and its parts. `origin` stands in for the act's home when it searches elsewhere. */
export function scoreMatch(act, gig, origin = act) {
  const km = distanceKm(origin, gig);
  const fit = budgetFit(act, gig);
  const points = {
    category: act.categories.includes(gig.category) ? POINTS.category : 0,
    distance: POINTS.distance * Math.max(0, 1 - km / act.travelRadiusKm),
    budget: fit === "overlaps" ? POINTS.budget : 0,
  };
  return {
    score: points.category + points.distance + points.budget,
    points,
    distanceKm: km,
    inRadius: km <= act.travelRadiusKm + BOUNDARY_KM,
    budgetFit: fit,
  };
}

const ROUND_RADII_KM = [10, 25, 50, 80, 120, 160, 250, 400, 600, 1000, 2000, 5000, MAX_RADIUS_KM];
const WIDENING_STEPS = 6;

/** The radii worth offering to a search that reaches `reachKm`: the act's own, then round ones. */
export const widerRadii = (reachKm, travelRadiusKm) =>
  [travelRadiusKm, ...ROUND_RADII_KM.filter((km) => km > travelRadiusKm)]
    .filter((km) => km > reachKm)
    .slice(0, WIDENING_STEPS);
