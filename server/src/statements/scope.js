import { and, eq } from "drizzle-orm";
import { bookings } from "../bookings/tables.js";
import { isOneOf } from "../platform/columns.js";

/** An act's statement has all of its deals. A representative's has those it made, even for acts that left. */
export const onStatementOf = (user, talentId, table) =>
  and(
    user.role === "talent" ? eq(table.talentId, user.talentId) : eq(table.repUserId, user.id),
    talentId && eq(table.talentId, talentId),
  );

/** Paid for, and not yet settled. */
export const isInEscrow = isOneOf(bookings.status, ["confirmed", "disputed"]);
