import { and, eq, sql } from "drizzle-orm";
import { availabilityOn } from "../availability/labels.js";
import { gigs } from "../gigs/tables.js";
import { given } from "../platform/statementInput.js";
import { folded } from "../platform/textSearch.js";
import { distanceKmSql } from "./geoSql.js";
import { scoreSql } from "./scoreSql.js";
import { act } from "./search.js";
import { gigMarks } from "./tables.js";

const isOpen = sql`${gigs.status} = 'open' and ${gigs.bidDeadline} > ${given("now", "timestamptz")}`;

const isInBounds = sql`${gigs.budgetMax} >= ${given("minBudget", "bigint")}
  and ${gigs.lastDay} >= ${given("fromDay", "date")} and ${gigs.firstDay} <= ${given("toDay", "date")}
  and ${gigs.startAt} between ${given("fromInstant", "timestamptz")} and ${given("toInstant", "timestamptz")}`;

/** The conditions that the gig indexes answer by themselves. */
export const isOnOffer = ({ bounded, byCategory }) =>
  and(
    isOpen,
    bounded ? isInBounds : undefined,
    byCategory ? eq(gigs.category, given("category", "text")) : undefined,
  );

export const isNotHidden = (gigId) => sql`${gigId} not in (select ${gigMarks.gigId} from ${gigMarks}
  where ${gigMarks.userId} = ${given("userId", "uuid")} and ${gigMarks.mark} = 'hidden')`;

const hasEveryWord = sql`not exists (
  select from string_to_table(${folded(given("words", "text"))}, ' ') as word
  where strpos(${gigs.searchText}, word) = 0)`;

const actIsFree = sql`${availabilityOn(act.talentId, gigs)} = 'free'`;

/** Whether the gig belongs in this act's results. */
export const suitsAct = ({ freeOnly }) =>
  and(sql`${distanceKmSql(act, gigs)} <= ${act.reachKm}`, freeOnly ? actIsFree : undefined);

/**
 * The conditions that need the gig's whole row, if the variant has any. Among several acts, a
 * candidate counts only at the gig's best score, which is what lists each gig once.
 */
export function survivesCloserLook(variant, gigId, score) {
  const isBest = sql`${score} = (select max(${scoreSql(act, gigs)}) from ${act.rows} where ${suitsAct(variant)})`;
  const isFree = sql`exists (select from ${act.rows} where ${actIsFree})`;
  const conditions = and(
    variant.byWords ? hasEveryWord : undefined,
    variant.severalActs ? isBest : variant.freeOnly ? isFree : undefined,
  );
  return conditions && sql`(select ${conditions} from ${gigs} where ${gigs.id} = ${gigId})`;
}
