import { POINTS } from "@talent-booking/domain/matching";
import { id } from "@talent-booking/domain/schemas/fields";
import { sql } from "drizzle-orm";
import { MAX as LAST_ID } from "uuid";
import * as z from "zod";
import { gigs } from "../gigs/tables.js";
import { pageOf, readCursor } from "../platform/paging.js";
import { given, givenRows } from "../platform/statementInput.js";
import { statement } from "../platform/statements.js";
import { selectCards, withBestScore } from "./cards.js";
import { isNotHidden, isOnOffer, suitsAct, survivesCloserLook } from "./filters.js";
import { constant, distanceKmSql, liesInStrip, stripsAround } from "./geoSql.js";
import { bandsOf, lanesOf } from "./plan.js";
import { budgetOverlaps, scoreAt } from "./scoreSql.js";
import { PREFERENCE_TYPES, readSearch } from "./search.js";

// `offset 0` keeps a subquery whole, so that the statement runs in the order it is written in.

const band = givenRows("band", { floor: "float8", ceiling: "float8" });
const lane = givenRows("lane", {
  ...PREFERENCE_TYPES,
  category: "text",
  inBudget: "boolean",
  fixed: "float8",
  best: "float8",
  worst: "float8",
});

const gigsInStrip = (inCategory, onOffer) => sql`
  select ${gigs.id} as gig_id, ${distanceKmSql(lane, gigs)} as km from ${gigs}
  where ${inCategory} and ${liesInStrip(gigs)} and ${onOffer}
    and ${budgetOverlaps(lane, gigs)} = ${lane.inBudget} offset 0`;

/** Further out than this, the lane's gigs score below the band. */
const bandReachKm = sql`least(${lane.reachKm},
  ${lane.travelRadiusKm} * (${lane.best} - ${band.floor}) / ${constant(POINTS.distance)})`;

const scoredNearby = (onOffer) => sql`
  select gig_id, ${scoreAt(lane, lane.fixed, sql`km`)} as score
  from (select * from ${lane.rows} where ${lane.best} >= ${band.floor} and ${lane.worst} < ${band.ceiling} offset 0) as lane
  cross join lateral ${stripsAround(lane, bandReachKm)}
  cross join lateral (
    (${gigsInStrip(sql`${lane.category} is not null and ${gigs.category} = ${lane.category}`, onOffer)})
    union all
    (${gigsInStrip(sql`${lane.category} is null and ${gigs.category} <> all(${lane.categories})`, onOffer)})
  ) as nearby
  where km <= ${lane.reachKm} offset 0`;

const pageSize = given("pageSize", "int");

/** The first page of `scored`, a subquery of `gig_id` and `score`, that follows the cursor. */
export function bestAfterCursor(scored, variant, scoreRange = sql`true`) {
  const sorted = sql`
    select ${variant.severalActs ? sql`distinct` : undefined} gig_id, score as position from (${scored}) as scored
    where ${scoreRange} and (-score, gig_id) > (-${given("afterScore", "float8")}, ${given("afterId", "uuid")})
      and ${isNotHidden(sql`gig_id`)}
    order by score desc, gig_id`;
  // Taken in order, the costly checks stop as soon as the page is full.
  const closerLook = survivesCloserLook(variant, sql`sorted.gig_id`, sql`sorted.position`);
  return closerLook
    ? sql`select * from (${sorted} offset 0) as sorted where ${closerLook} limit ${pageSize}`
    : sql`${sorted} limit ${pageSize}`;
}

// Bands are read one by one, best first, and the limit leaves the rest unread.
const selectRanked = statement(({ db }, _values, variant) => {
  // The lanes already hold the category filter.
  const scored = scoredNearby(isOnOffer({ bounded: variant.bounded }));
  const inBand = sql`score >= ${band.floor} and score < ${band.ceiling}`;
  const page = sql`select found.* from ${band.rows}
    cross join lateral (${bestAfterCursor(scored, variant, inBand)}) as found limit ${pageSize}`;
  return selectCards(db, page, suitsAct(variant));
});

const positionSchema = z.tuple([z.number().min(0).max(100), id]);
const BEFORE_FIRST = [101, LAST_ID];

/** The placeholders of a page by descending score, then id. */
export function scorePaging({ cursor, limit }) {
  const [afterScore, afterId] = readCursor(cursor, positionSchema) ?? BEFORE_FIRST;
  return { afterScore, afterId, pageSize: limit + 1 };
}

export const pageOfCards = (cards, limit) =>
  pageOf(cards, limit, (card) => [card.position, card.id], withBestScore);

export async function discoverGigs(ctx, query) {
  const { acts, variant, values } = await readSearch(ctx, query);
  const paging = scorePaging(query);
  const lanes = acts.flatMap((act) => lanesOf(act, query.category));
  const plan = {
    lane: JSON.stringify(lanes),
    band: JSON.stringify(bandsOf(lanes, paging.afterScore)),
  };
  const cards = await selectRanked(ctx, { ...values, ...paging, ...plan }, variant);
  return pageOfCards(cards, query.limit);
}
