import { and, eq } from "drizzle-orm";
import { isPartyTo, mayActFor } from "./authority.js";

/** The user's rows of `table`, narrowed to one act if `talentId` is given. */
export const inScope = ({ user }, table, talentId) =>
  and(isPartyTo(user, table), talentId && eq(table.talentId, talentId));

/** The same for a column of act ids. */
export const isActInScope = ({ user }, column, talentId) =>
  and(mayActFor(user, column), talentId && eq(column, talentId));
