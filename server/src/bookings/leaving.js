import { UNPAID_STATUSES } from "@talent-booking/domain/states/booking";
import { and, eq, inArray, notExists, or, sql } from "drizzle-orm";
import { withLeaver } from "../accounts/leaverRows.js";
import { invoices } from "../payments/tables.js";
import { abandonBooking } from "./cancelling.js";
import { bookingEvents, bookings, contracts, savedTerms, signatures } from "./tables.js";

const isUnpaid = inArray(bookings.status, UNPAID_STATUSES);

/** An invoice is issued once both sides have signed, so these bookings never had a contract in force. */
async function eraseUnsigned(ctx, leaver) {
  const invoiced = ctx.db.select().from(invoices).where(eq(invoices.bookingId, bookings.id));
  const unsigned = ctx.db
    .select({ id: bookings.id })
    .from(bookings)
    .where(and(withLeaver(bookings, leaver), notExists(invoiced)));

  await ctx.db.delete(signatures).where(inArray(signatures.bookingId, unsigned));
  await ctx.db
    .update(contracts)
    .set({ sections: [], setTimes: "", rider: "", clauses: [] })
    .where(inArray(contracts.bookingId, unsigned));
  await ctx.db
    .update(bookings)
    .set({ title: ctx.t("erased:event"), venueName: "", lat: 0, lng: 0 })
    .where(and(inArray(bookings.id, unsigned), eq(bookings.organizerId, leaver.userId)));
}

export default {
  async obstacle(ctx, leaver) {
    const live = await ctx.db.$count(
      bookings,
      and(
        or(withLeaver(bookings, leaver), eq(bookings.repUserId, leaver.userId)),
        or(inArray(bookings.status, ["confirmed", "disputed"]), eq(bookings.charging, true)),
      ),
    );
    return live > 0 && "has_confirmed_bookings";
  },

  async close(ctx, leaver) {
    const unpaid = await ctx.db
      .select({ id: bookings.id })
      .from(bookings)
      .where(and(withLeaver(bookings, leaver), isUnpaid));
    for (const { id } of unpaid) await abandonBooking(ctx, id);
    // An act with an owner keeps its bookings, but nobody is left to pay commission to.
    await ctx.db
      .update(bookings)
      .set({ repUserId: null, commissionBp: 0 })
      .where(and(eq(bookings.repUserId, leaver.userId), isUnpaid, eq(bookings.charging, false)));
  },

  async erase(ctx, leaver) {
    await eraseUnsigned(ctx, leaver);
    await ctx.db
      .update(bookingEvents)
      .set({ details: sql`${bookingEvents.details} - 'reason'` })
      .where(eq(bookingEvents.actorUserId, leaver.userId));
    await ctx.db.delete(savedTerms).where(eq(savedTerms.organizerId, leaver.userId));
  },
};
