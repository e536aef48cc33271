import { POINTS } from "@talent-booking/domain/matching";

const SMALLEST_REACH_KM = 1;
const REACH_GROWTH = 4;
const ROUNDING = 1e-9;

function categoryChoices({ categories }, wanted) {
  if (wanted) return [[wanted, categories.includes(wanted) ? POINTS.category : 0]];
  return [...categories.map((category) => [category, POINTS.category]), [null, 0]];
}

/**
 * An act's gigs fall into lanes, by category (null: any that it does not play) and by whether the
 * budget fits. Within a lane only distance changes the score, from `best` down to `worst`.
 */
export function lanesOf({ talentId, stageName, ...act }, wantedCategory) {
  const hasRange = act.feeMin != null || act.feeMax != null;
  const leastForDistance = POINTS.distance * Math.max(0, 1 - act.reachKm / act.travelRadiusKm);
  return categoryChoices(act, wantedCategory).flatMap(([category, points]) =>
    (hasRange ? [true, false] : [false]).map((inBudget) => {
      const fixed = points + (inBudget ? POINTS.budget : 0);
      const [best, worst] = [fixed + POINTS.distance, fixed + leastForDistance];
      return { ...act, category, inBudget, fixed, best, worst };
    }),
  );
}

/** How far under a peak each band ends, in points: first a kilometre's worth, then ever more. */
function depthsFor(radiusKm) {
  const depths = [POINTS.distance];
  for (let km = radiusKm; km > SMALLEST_REACH_KM; km /= REACH_GROWTH) {
    depths.unshift(depths[0] / REACH_GROWTH);
  }
  return depths;
}

/**
 * Cuts the scores up to `top` into bands, highest first. Gigs crowd just under the cursor and just
 * under each lane's best score, so the bands are thin there and then widen.
 */
export function bandsOf(lanes, top) {
  const depths = depthsFor(lanes.reduce((most, lane) => Math.max(most, lane.travelRadiusKm), 0));
  const peaks = [...new Set(lanes.map(({ best }) => Math.min(best, top)))].sort((a, b) => b - a);
  const floors = peaks.flatMap((peak, position) => {
    const next = peaks[position + 1] ?? 0;
    return [...depths.map((depth) => peak - depth).filter((floor) => floor > next), next];
  });
  return floors.map((floor, position) => ({
    floor,
    ceiling: floors[position - 1] ?? top + ROUNDING,
  }));
}
