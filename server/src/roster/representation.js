import { toPercent } from "@talent-booking/domain/money";
import { and, eq, getTableColumns } from "drizzle-orm";
import { users } from "../accounts/tables.js";
import { publicNameOf } from "../accounts/users.js";
import { presentNotification } from "../notifications/wording.js";
import { newestFirstList } from "../platform/paging.js";
import { firstRow } from "../platform/statements.js";
import { requireAct } from "../talent/authority.js";
import { talents } from "../talent/tables.js";
import { listLeftPending } from "./leftPending.js";
import { isActiveLinkOf } from "./links.js";
import { actActivity, rosterLinks } from "./tables.js";

const ownLink = firstRow((ctx) =>
  ctx.db
    .select({
      ...getTableColumns(rosterLinks),
      agencyName: users.agencyName,
      representativeName: users.displayName,
    })
    .from(rosterLinks)
    .innerJoin(users, eq(users.id, rosterLinks.repUserId))
    .where(isActiveLinkOf(ctx.user.talentId)),
);

/** An act's own view of its representative. */
export async function getRepresentation(ctx) {
  const link = await ownLink(ctx);
  const withRate = (row) => ({ ...row, commissionPct: toPercent(row.commissionBp) });
  return {
    link: link
      ? { ...withRate(link), proposedCommissionPct: link.proposedBp && toPercent(link.proposedBp) }
      : null,
    leftPending: (await listLeftPending(ctx)).map(withRate),
  };
}

const activityOf = newestFirstList(
  actActivity.id,
  ({ db, user }, { talentId }) => ({
    select: db
      .select({
        ...getTableColumns(actActivity),
        actorName: publicNameOf(users),
        act: talents.stageName,
      })
      .from(actActivity)
      .innerJoin(users, eq(users.id, actActivity.actorUserId))
      .innerJoin(talents, eq(talents.id, actActivity.talentId)),
    where: and(
      eq(actActivity.talentId, talentId),
      user.role === "talent" ? undefined : eq(actActivity.actorUserId, user.id),
    ),
  }),
  (ctx, entry) => {
    const values = { act: entry.act, ...entry.values, actor: entry.actorName };
    return { ...entry, ...presentNotification({ ...entry, values }, ctx.user, ctx.language) };
  },
);

/** The owner sees what every representative did; a representative sees only their own part. */
export async function listActivity(ctx, talentId, page) {
  await requireAct(ctx, talentId);
  return activityOf(ctx, { ...page, talentId });
}
