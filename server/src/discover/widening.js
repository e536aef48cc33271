import { BOUNDARY_KM } from "@talent-booking/domain/geo";
import { widerRadii } from "@talent-booking/domain/matching";
import { and, sql } from "drizzle-orm";
import { gigs } from "../gigs/tables.js";
import { invalidField } from "../platform/errors.js";
import { given } from "../platform/statementInput.js";
import { statement } from "../platform/statements.js";
import { isNotHidden, isOnOffer, survivesCloserLook } from "./filters.js";
import { distanceKmSql, liesInStrip, stripsAround } from "./geoSql.js";
import { act, readSearch, searchRadiusKm } from "./search.js";

const countBeyondReach = statement(({ db }, _values, variant) => {
  const radiusKm = given("radiusKm", "float8");
  const nearby = sql`select ${gigs.id} as gig_id, ${distanceKmSql(act, gigs)} as km from ${gigs}
    where ${liesInStrip(gigs)} and ${isOnOffer(variant)} offset 0`;
  return db
    .select({ count: sql`count(*)::int` })
    .from(
      sql`${act.rows} cross join lateral ${stripsAround(act, radiusKm)} cross join lateral (${nearby}) as nearby`,
    )
    .where(
      and(
        sql`km > ${act.reachKm} and km <= ${radiusKm}`,
        isNotHidden(sql`gig_id`),
        survivesCloserLook(variant, sql`nearby.gig_id`),
      ),
    );
});

/** The nearest wider radius that adds gigs to this search, or else the widest that was tried. */
export async function suggestWidening(ctx, query) {
  const { acts, variant, values } = await readSearch(ctx, query);
  if (acts.length !== 1) throw invalidField("talentId", "required");
  const [{ travelRadiusKm }] = acts;
  const searchedKm = searchRadiusKm(acts[0], query);
  let widening = { radiusKm: travelRadiusKm, count: 0 };
  for (const radiusKm of widerRadii(searchedKm, travelRadiusKm)) {
    const [{ count }] = await countBeyondReach(
      ctx,
      { ...values, radiusKm: radiusKm + BOUNDARY_KM },
      variant,
    );
    widening = { radiusKm, count };
    if (count > 0) break;
  }
  return { ...widening, addedKm: widening.radiusKm - searchedKm };
}
