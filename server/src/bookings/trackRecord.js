import { eq, sql } from "drizzle-orm";
import { users } from "../accounts/tables.js";
import { statement } from "../platform/statements.js";
import { talents } from "../talent/tables.js";

// Kept as counters so that showing a track record costs the same however long it is.

const counter = (table, name) =>
  statement(({ db }, { id }) =>
    db
      .update(table)
      .set({ [name]: sql`${table[name]} + 1` })
      .where(eq(table.id, id)),
  );

const actPerformed = counter(talents, "performedCount");
const actCancelled = counter(talents, "cancelledCount");
const organizerPaid = counter(users, "paidCount");
const organizerCancelled = counter(users, "cancelledCount");

export async function countPerformance(ctx, booking) {
  await actPerformed(ctx, { id: booking.talentId });
  await organizerPaid(ctx, { id: booking.organizerId });
}

/** Only a paid booking counts against the side that cancels it. */
export const countCancellation = (ctx, booking, side) =>
  side === "organizer"
    ? organizerCancelled(ctx, { id: booking.organizerId })
    : actCancelled(ctx, { id: booking.talentId });
