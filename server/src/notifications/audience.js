import { sql } from "drizzle-orm";
import { users } from "../accounts/tables.js";
import { statement } from "../platform/statements.js";
import { rosterLinks } from "../roster/tables.js";
import { linkIsActive } from "../talent/authority.js";
import { talents } from "../talent/tables.js";

// An audience is `{ organizerId, talentId, userId }`, any of which may be absent.
// An act stands for its owner and its active representative.

/**
 * A JSON list as the rows of `audience`. The test is always true, but makes the planner expect one
 * row and not a hundred. Otherwise it plans thousands of calls afresh each time the tables grow.
 */
export const audiencesIn = (json, moreColumns) => sql`(
  select * from json_to_recordset(${json}::text::json)
    as given(${moreColumns && sql`${moreColumns}, `}"organizerId" uuid, "talentId" uuid, "userId" uuid)
  where nullif("userId", "userId") is null
) as audience`;

const NAMED_IDS = sql`array_remove(array[
  audience."organizerId",
  audience."userId",
  (select ${talents.ownerUserId} from ${talents} where ${talents.id} = audience."talentId"),
  (select ${rosterLinks.repUserId} from ${rosterLinks} where ${rosterLinks.talentId} = audience."talentId" and ${linkIsActive})
], null)`;

/**
 * The users behind each row of `audience`, for the FROM clause after it. Each is kept at its first
 * mention, which costs less than the sort behind DISTINCT.
 */
export const MEMBERS = sql`lateral (select ${NAMED_IDS} as ids offset 0) as named,
  lateral (
    select id from unnest(named.ids) with ordinality as listed(id, place)
    where place = array_position(named.ids, id) offset 0
  ) as mention,
  lateral (
    select ${users.id}, ${users.role}, ${users.language}, ${users.mutedGroups},
      case when ${users.id} in (audience."organizerId", audience."userId") then null else audience."talentId" end as act_id
    from ${users}
    where ${users.id} = mention.id and ${users.deletionRequestedAt} is null
    offset 0
  ) as member`;

const membersOf = statement(({ db }, { json }) =>
  db.selectDistinct({ id: sql`member.id` }).from(sql`${audiencesIn(json)}, ${MEMBERS}`),
);

/** The ids of everyone in these audiences. */
export async function userIdsOf(ctx, ...audiences) {
  const named = audiences.map(({ organizerId, talentId, userId }) => ({
    organizerId,
    talentId,
    userId,
  }));
  return (await membersOf(ctx, { json: JSON.stringify(named) })).map(({ id }) => id);
}
