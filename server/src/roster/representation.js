import { toPercent } from "@talent-booking/domain/money";
import { and, eq, getTableColumns } from "drizzle-orm";
import { users } from "../accounts/tables.js";
import { publicNameOf } from "../accounts/users.js";
import { presentNotification } from "../notifications/wording.js";
import { newestFirst, pageOf } from "../platform/paging.js";
import { requireAct } from "../talent/authority.js";
import { selectLeftPending } from "./leftPending.js";
import { isActiveLinkOf } from "./links.js";
import { actActivity, rosterLinks } from "./tables.js";

/** An act's own view of its representative. */
export async function getRepresentation(ctx) {
  const [link] = await ctx.db
    .select({
      ...getTableColumns(rosterLinks),
      agencyName: users.agencyName,
      representativeName: users.displayName,
    })
    .from(rosterLinks)
    .innerJoin(users, eq(users.id, rosterLinks.repUserId))
    .where(isActiveLinkOf(ctx.user.talentId));
  const withRate = (row) => ({ ...row, commissionPct: toPercent(row.commissionBp) });
  return {
    link: link
      ? { ...withRate(link), proposedCommissionPct: link.proposedBp && toPercent(link.proposedBp) }
      : null,
    leftPending: (await selectLeftPending(ctx)).map(withRate),
  };
}

/** The owner sees what every representative did; a representative sees only their own part. */
export async function listActivity(ctx, talentId, { cursor, limit }) {
  const act = await requireAct(ctx, talentId);
  const { after, order } = newestFirst(actActivity.id, cursor);
  const rows = await ctx.db
    .select({ ...getTableColumns(actActivity), actor: publicNameOf(users) })
    .from(actActivity)
    .innerJoin(users, eq(users.id, actActivity.actorUserId))
    .where(
      and(
        eq(actActivity.talentId, talentId),
        act.ownerUserId === ctx.user.id ? undefined : eq(actActivity.actorUserId, ctx.user.id),
        after,
      ),
    )
    .orderBy(order)
    .limit(limit + 1);
  const present = ({ actor, values, ...entry }) => ({
    ...presentNotification(
      { ...entry, values: { act: act.stageName, ...values, actor } },
      ctx.user,
      ctx.language,
    ),
    actorUserId: entry.actorUserId,
    actorName: actor,
  });
  return pageOf(rows, limit, ({ id }) => id, present);
}
