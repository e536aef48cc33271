import { eq, sql } from "drizzle-orm";
import { availabilityOn } from "../availability/labels.js";
import { bids } from "../bids/tables.js";
import { gigColumns } from "../gigs/queries.js";
import { gigs } from "../gigs/tables.js";
import { given } from "../platform/statementInput.js";
import { scoreSql } from "./scoreSql.js";
import { act } from "./search.js";
import { gigMarks } from "./tables.js";

const MAX_ACTS_ON_A_CARD = 12;

/** "pending" or "accepted" if the act is in the running for the gig, else null. */
export const liveBidStatus = (talentId, gigId) =>
  sql`${sql`(select ${bids.status} from ${bids} where ${bids.gigId} = ${gigId} and ${bids.talentId} = ${talentId}
    and ${bids.status} in ('pending', 'accepted') order by ${bids.id} desc limit 1)`}`;

const actsWhere = (condition) => sql`(select coalesce(json_agg(standing), '[]') from (
  select ${act.talentId}, ${act.stageName}, ${scoreSql(act, gigs)} as score,
    ${availabilityOn(act.talentId, gigs)} as availability,
    ${liveBidStatus(act.talentId, gigs.id)} as "bidStatus"
  from ${act.rows} where ${condition}
  order by score desc, ${act.talentId} limit ${sql.raw(String(MAX_ACTS_ON_A_CARD))}) as standing)`;

const mark = sql`(select ${gigMarks.mark} from ${gigMarks}
  where ${gigMarks.gigId} = ${gigs.id} and ${gigMarks.userId} = ${given("userId", "uuid")})`;

/**
 * Whole cards for `page`, a subquery of `gig_id` and `position`, in its order. Each lists the
 * search's acts that meet `actCondition`, best first.
 */
export const selectCards = (db, page, actCondition = sql`true`) =>
  db
    .select({
      ...gigColumns,
      position: sql`page.position`,
      mark,
      acts: actsWhere(actCondition),
    })
    .from(sql`(${page}) as page`)
    .crossJoinLateral(
      db
        .select()
        .from(gigs)
        .where(eq(gigs.id, sql`page.gig_id`))
        .limit(1)
        .as("gigs"),
    );

export const withBestScore = (card) => Object.assign(card, { score: card.acts[0]?.score ?? 0 });
