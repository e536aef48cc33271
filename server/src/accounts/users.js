import { and, eq, getTableColumns, isNull, sql } from "drizzle-orm";
import { findCity } from "../cities/gazetteer.js";
import { firstRow } from "../platform/statements.js";
import { talents } from "../talent/tables.js";
import { users } from "./tables.js";

const { passwordHash: _hash, departingActIds: _acts, ...userColumns } = getTableColumns(users);

const activeUserById = firstRow(({ db }, { id }) =>
  db
    .select({ ...userColumns, talentId: talents.id, stageName: talents.stageName })
    .from(users)
    .leftJoin(talents, eq(talents.ownerUserId, users.id))
    .where(and(eq(users.id, id), isNull(users.deletionRequestedAt))),
);

/** The user as `ctx.user` holds it, unless the account is deleted. */
export const findActiveUser = (ctx, id) => activeUserById(ctx, { id });

export async function findUserByEmail(ctx, email) {
  const [user] = await ctx.db
    .select()
    .from(users)
    .where(and(eq(users.email, email), isNull(users.deletionRequestedAt)));
  return user;
}

/** The name by which others know a user. */
export const publicName = (user) => user.organizationName ?? user.agencyName ?? user.displayName;

export const publicNameOf = (table) =>
  sql`coalesce(${table.organizationName}, ${table.agencyName}, ${table.displayName})`;

export function presentUser(user) {
  const city = user.cityId && findCity(user.cityId);
  return {
    ...user,
    authSubject: user.id,
    timeZone: city?.timeZone ?? null,
    currency: city?.currency ?? null,
  };
}
