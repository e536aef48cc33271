import { and, eq, isNull, sql } from "drizzle-orm";
import { users } from "../accounts/tables.js";
import { statement } from "../platform/statements.js";
import { rosterLinks } from "../roster/tables.js";
import { linkIsActive } from "../talent/authority.js";
import { talents } from "../talent/tables.js";

// As a subquery its length is hidden from the planner, which then keeps one plan.
const idList = (ids) => sql`(select ${ids}::text)::uuid[]`;

const peopleByIds = statement(({ db }, { userIds, talentIds }) => {
  const people = sql`(
    select unnest(${idList(userIds)}) as user_id, null::uuid as act_id
    union all select ${talents.ownerUserId}, ${talents.id} from ${talents} where ${talents.id} = any(${idList(talentIds)})
    union all select ${rosterLinks.repUserId}, ${rosterLinks.talentId} from ${rosterLinks}
      where ${rosterLinks.talentId} = any(${idList(talentIds)}) and ${linkIsActive}
  ) as people`;
  return db
    .select({
      id: users.id,
      role: users.role,
      language: users.language,
      mutedGroups: users.mutedGroups,
      actId: sql`people.act_id`,
    })
    .from(people)
    .innerJoin(users, and(eq(users.id, sql`people.user_id`), isNull(users.deletionRequestedAt)));
});

const namedUsers = ({ organizerId, userId }) => [organizerId, userId].filter(Boolean);

const arrayLiteral = (ids) => `{${[...new Set(ids)].join(",")}}`;

/**
 * The users behind each audience `{ organizerId, talentId, userId }`, any of which may be absent.
 * An act stands for its owner and its active representative.
 */
export async function resolveAudiences(ctx, audiences) {
  const rows = await peopleByIds(ctx, {
    userIds: arrayLiteral(audiences.flatMap(namedUsers)),
    talentIds: arrayLiteral(audiences.map(({ talentId }) => talentId).filter(Boolean)),
  });
  const byReference = new Map();
  for (const row of rows) {
    const reference = row.actId ?? row.id;
    byReference.set(reference, [...(byReference.get(reference) ?? []), row]);
  }
  return audiences.map((audience) => {
    const members = [...namedUsers(audience), audience.talentId].flatMap(
      (reference) => byReference.get(reference) ?? [],
    );
    return [...new Map(members.map((member) => [member.id, member])).values()];
  });
}
