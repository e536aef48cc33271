import { eq, sql } from "drizzle-orm";
import { users } from "../accounts/tables.js";
import { talents } from "../talent/tables.js";

// Kept as counters so that showing a track record costs the same however long it is.

const addOne = (ctx, table, id, counter) =>
  ctx.db
    .update(table)
    .set({ [counter]: sql`${table[counter]} + 1` })
    .where(eq(table.id, id));

export async function countPerformance(ctx, booking) {
  await addOne(ctx, talents, booking.talentId, "performedCount");
  await addOne(ctx, users, booking.organizerId, "paidCount");
}

/** Only a paid booking counts against the side that cancels it. */
export const countCancellation = (ctx, booking, side) =>
  side === "organizer"
    ? addOne(ctx, users, booking.organizerId, "cancelledCount")
    : addOne(ctx, talents, booking.talentId, "cancelledCount");
