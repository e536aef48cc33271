import { POINTS } from "@talent-booking/domain/matching";
import { sql } from "drizzle-orm";
import { constant, distanceKmSql } from "./geoSql.js";

// The domain's `scoreMatch` in SQL, for acts and gigs given as columns. A test holds the two equal.

export const budgetOverlaps = (act, gig) => sql`(${act.currency} = ${gig.currency}
  and ${gig.budgetMax} >= coalesce(${act.feeMin}, 0)
  and coalesce(${gig.budgetMin} <= ${act.feeMax}, ${act.feeMin} is not null))`;

/** The points that do not depend on distance. */
export const fixedPoints = (act, gig) => sql`(
  case when ${gig.category} = any(${act.categories}) then ${constant(POINTS.category)} else 0 end
  + case when ${budgetOverlaps(act, gig)} then ${constant(POINTS.budget)} else 0 end)`;

export const scoreAt = (act, fixed, km) =>
  sql`(${fixed} + ${constant(POINTS.distance)} * greatest(0, 1 - ${km} / ${act.travelRadiusKm}))`;

export const scoreSql = (act, gig) => scoreAt(act, fixedPoints(act, gig), distanceKmSql(act, gig));
