import { toPercent } from "@talent-booking/domain/money";
import { id } from "@talent-booking/domain/schemas/fields";
import { and, eq, getTableColumns, gt, ne, or, sql } from "drizzle-orm";
import * as z from "zod";
import { bookingGroups } from "../bookings/lists.js";
import { bookings } from "../bookings/tables.js";
import { payoutAccountIdOf } from "../payments/accounts.js";
import { payouts, transfers } from "../payments/tables.js";
import { pageOf, readCursor } from "../platform/paging.js";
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
  sql`exists (select from ${transfers} where ${transfers.holderId} = ${talents.id} and ${transfers.status} <> 'paid' and ${condition})`;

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

const readOne = async (ctx, where) => presentLink(ctx, (await selectLinks(ctx).where(where))[0]);

/** The answer to a command that has just been allowed to change this link. */
export const readLink = (ctx, link) => readOne(ctx, eq(rosterLinks.id, link.id));

export async function getLink(ctx, talentId) {
  await requireAct(ctx, talentId);
  return readOne(ctx, isActiveLinkOf(talentId));
}

const positionSchema = z.tuple([z.string().regex(/^[^\0]+$/), id]);

export async function listRoster(ctx, { q, cursor, limit }) {
  const last = readCursor(cursor, positionSchema);
  const rows = await selectLinks(ctx)
    .where(
      and(
        eq(rosterLinks.repUserId, ctx.user.id),
        ne(rosterLinks.status, "removed"),
        or(linkIsActive, gt(rosterLinks.codeExpiresAt, ctx.clock.now())),
        containsText(q, [
          talents.stageName,
          talents.city,
          sql`array_to_string(${talents.categories}, ' ')`,
          rosterLinks.label,
          rosterLinks.code,
        ]),
        last && sql`(${sortKey}, ${rosterLinks.id}) > (${last[0]}, ${last[1]})`,
      ),
    )
    .orderBy(sortKey, rosterLinks.id)
    .limit(limit + 1);
  return pageOf(
    rows,
    limit,
    (row) => [row.sortKey, row.id],
    (row) => presentLink(ctx, row),
  );
}
