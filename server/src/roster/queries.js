import { toPercent } from "@talent-booking/domain/money";
import { id } from "@talent-booking/domain/schemas/fields";
import { and, eq, getTableColumns, gt, or, sql } from "drizzle-orm";
import * as z from "zod";
import { bookingGroups } from "../bookings/lists.js";
import { bookings } from "../bookings/tables.js";
import { payoutAccountIdOf } from "../payments/accounts.js";
import { transferIsOwed } from "../payments/conditions.js";
import { payouts, transfers } from "../payments/tables.js";
import { isOneOf } from "../platform/columns.js";
import { found } from "../platform/errors.js";
import { pageOf, readCursor } from "../platform/paging.js";
import { firstRow, statement } from "../platform/statements.js";
import { containsText } from "../platform/textSearch.js";
import { linkIsActive, requireAct } from "../talent/authority.js";
import { talents } from "../talent/tables.js";
import { isActiveLinkOf } from "./links.js";
import { rosterLinks } from "./tables.js";

const upcomingCount = (now) =>
  sql`(select count(*)::int from ${bookings} where ${bookings.talentId} = ${talents.id} and ${bookingGroups(now).upcoming})`;

const earned = sql`(select coalesce(json_agg(total order by total.amount desc), '[]') from (
  select ${payouts.currency}, sum(${payouts.commission}) as amount from ${payouts}
  where ${payouts.talentId} = ${talents.id} and ${payouts.repUserId} = ${rosterLinks.repUserId}
  group by 1) as total)`;

const hasTransfer = (condition) =>
  sql`exists (select from ${transfers} where ${transfers.holderId} = ${talents.id} and ${transferIsOwed} and ${condition})`;

const payoutIsStuck = (ctx) =>
  hasTransfer(
    or(eq(transfers.status, "failed"), sql`${payoutAccountIdOf(ctx, talents.id)} is null`),
  );

/** Acts by name, then invitations. */
const sortKey = sql`coalesce('a' || lower(${talents.stageName}), 'b')`;

const selectLinks = (ctx) =>
  ctx.db
    .select({
      ...getTableColumns(rosterLinks),
      talent: talents,
      sortKey,
      upcomingCount: upcomingCount(ctx.clock.now()),
      earned,
      payoutIsStuck: payoutIsStuck(ctx),
    })
    .from(rosterLinks)
    .leftJoin(talents, eq(talents.id, rosterLinks.talentId));

function presentLink(ctx, link) {
  const code = link.codeExpiresAt > ctx.clock.now() ? link.code : null;
  return {
    ...link,
    commissionPct: toPercent(link.commissionBp),
    proposedCommissionPct: link.proposedBp && toPercent(link.proposedBp),
    inviteCode: link.status === "invited" ? code : null,
    claimCode: link.status === "active" ? code : null,
    expiresAt: code && link.codeExpiresAt,
    talent: link.talent && {
      ...link.talent,
      managedByRepId: link.status === "active" ? link.repUserId : null,
    },
  };
}

const linkById = firstRow((ctx, { id }) => selectLinks(ctx).where(eq(rosterLinks.id, id)));

const linkOfAct = firstRow((ctx, { talentId }) => selectLinks(ctx).where(isActiveLinkOf(talentId)));

/** The answer to a command that has just been allowed to change this link. */
export const readLink = async (ctx, { id }) => presentLink(ctx, await linkById(ctx, { id }));

export async function getLink(ctx, talentId) {
  await requireAct(ctx, talentId);
  return presentLink(ctx, found(await linkOfAct(ctx, { talentId })));
}

const SEARCHED = [
  talents.stageName,
  talents.city,
  sql`array_to_string(${talents.categories}, ' ')`,
  rosterLinks.label,
  rosterLinks.code,
];

const rosterRows = statement((ctx, { q, lastKey, lastId, rows }) =>
  selectLinks(ctx)
    .where(
      and(
        eq(rosterLinks.repUserId, ctx.user.id),
        isOneOf(rosterLinks.status, ["active", "invited"]),
        or(linkIsActive, gt(rosterLinks.codeExpiresAt, ctx.clock.now())),
        containsText(q, SEARCHED),
        lastId && sql`(${sortKey}, ${rosterLinks.id}) > (${lastKey}, ${lastId})`,
      ),
    )
    .orderBy(sortKey, rosterLinks.id)
    .limit(rows),
);

const positionSchema = z.tuple([z.string().regex(/^[^\0]+$/), id]);

export async function listRoster(ctx, { q, cursor, limit }) {
  const [lastKey, lastId] = readCursor(cursor, positionSchema) ?? [];
  return pageOf(
    await rosterRows(ctx, { q: q || undefined, lastKey, lastId, rows: limit + 1 }),
    limit,
    (row) => [row.sortKey, row.id],
    (row) => presentLink(ctx, row),
  );
}
