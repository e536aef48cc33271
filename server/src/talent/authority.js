import { and, eq, inArray, sql } from "drizzle-orm";
import { storedColumns } from "../platform/columns.js";
import { invalidField, found, Refusal } from "../platform/errors.js";
import { statement, firstRow } from "../platform/statements.js";
import { rosterLinks } from "../roster/tables.js";
import { talents } from "./tables.js";

/** Written out, not bound, so that prepared plans can use the partial indexes on active links. */
export const linkIsActive = sql`${rosterLinks.status} = 'active'`;

/** The one rule of who may act for an act, as a condition on a column of act ids: its owner, or its active representative. */
export function mayActFor(user, talentIdColumn) {
  if (user.role === "talent") return eq(talentIdColumn, user.talentId);
  if (user.role !== "representative") return sql`false`;
  return sql`${talentIdColumn} in (select ${rosterLinks.talentId} from ${rosterLinks} where ${rosterLinks.repUserId} = ${user.id} and ${linkIsActive})`;
}

/** The user is a party to rows of `table`, which has an `organizerId` and a `talentId`. */
export const isPartyTo = (user, table) =>
  user.role === "organizer" ? eq(table.organizerId, user.id) : mayActFor(user, table.talentId);

/** The actor in the state tables: "organizer", "talent", "support", or "system" for a job. */
export function sideOf(user) {
  if (!user) return "system";
  return user.role === "representative" ? "talent" : user.role;
}

export const activeLink = and(eq(rosterLinks.talentId, talents.id), linkIsActive);

/** For a query that joins `activeLink`. An act with no representative has a rate of 0. */
export const representation = {
  repUserId: rosterLinks.repUserId,
  commissionBp: sql`coalesce(${rosterLinks.commissionBp}, 0)`.mapWith(Number),
};

/** Acts with their representative and rate as they are now. */
export const selectActs = (ctx, extraColumns) =>
  ctx.db
    .select({ ...storedColumns(talents), ...representation, ...extraColumns })
    .from(talents)
    .leftJoin(rosterLinks, activeLink);

const lockRow = statement(({ db }, { id }) =>
  db.select({ id: talents.id }).from(talents).where(eq(talents.id, id)).for("no key update"),
);

export const lockAct = (ctx, id) => lockRow(ctx, { id });

const findAct = firstRow((ctx, { id }) =>
  selectActs(ctx, { mayAct: sql`${mayActFor(ctx.user, talents.id)}` }).where(eq(talents.id, id)),
);

/** Talent need not name their own act. */
export function actIdFor(ctx, talentId = ctx.user.talentId) {
  if (!talentId) throw invalidField("talentId", "required");
  return talentId;
}

/** For an act that was read with a `mayAct` column. */
export function requireAuthority(act) {
  if (!found(act).mayAct) throw new Refusal(403, "not_your_act");
  return act;
}

/**
 * The act, if this user may act for it.
 * Changes to who owns or represents an act, or where its money goes, take turns through `lock`.
 */
export async function requireAct(ctx, talentId, { lock } = {}) {
  const id = actIdFor(ctx, talentId);
  if (lock) await lockAct(ctx, id);
  return requireAuthority(await findAct(ctx, { id }));
}

/** Refuses to replay a stored answer about an act that the representative has since lost. */
export async function requireActsNamedIn(ctx, json) {
  if (ctx.user.role !== "representative") return;
  const named = new Set();
  JSON.parse(json, (key, value) => {
    if (key === "talentId" && value) named.add(value);
    return value;
  });
  const kept = await ctx.db.$count(
    talents,
    and(inArray(talents.id, [...named]), mayActFor(ctx.user, talents.id)),
  );
  if (kept < named.size) throw new Refusal(403, "not_your_act");
}
