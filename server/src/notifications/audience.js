import { sql } from "drizzle-orm";
import { users } from "../accounts/tables.js";
import { statement } from "../platform/statements.js";
import { rosterLinks } from "../roster/tables.js";
import { linkIsActive } from "../talent/authority.js";
import { talents } from "../talent/tables.js";

// An audience is `{ organizerId, talentId, userId }`, any of which may be absent.
// An act stands for its owner and its active representative.

export const AUDIENCE_LAYOUT = sql`"organizerId" uuid, "talentId" uuid, "userId" uuid`;

/** The users behind each row of `audience`, once each, for the FROM clause after it. */
export const MEMBERS = sql`lateral (
  select distinct on (${users.id}) ${users.id}, ${users.role}, ${users.language}, ${users.mutedGroups}, named.act_id
  from (values
    (audience."organizerId", null::uuid),
    (audience."userId", null),
    ((select ${talents.ownerUserId} from ${talents} where ${talents.id} = audience."talentId"), audience."talentId"),
    ((select ${rosterLinks.repUserId} from ${rosterLinks} where ${rosterLinks.talentId} = audience."talentId" and ${linkIsActive}), audience."talentId")
  ) as named(user_id, act_id),
  lateral (select * from ${users} where ${users.id} = named.user_id offset 0) as ${users}
  where ${users.deletionRequestedAt} is null
) as member`;

const membersOf = statement(({ db }, { json }) =>
  db
    .selectDistinct({ id: sql`member.id` })
    .from(sql`json_to_recordset(${json}::text::json) as audience(${AUDIENCE_LAYOUT}), ${MEMBERS}`),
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
