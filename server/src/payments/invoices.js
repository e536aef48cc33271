import { platformFeeFor } from "@talent-booking/domain/settlement";
import { and, eq, sql } from "drizzle-orm";
import { users } from "../accounts/tables.js";
import { publicNameOf } from "../accounts/users.js";
import { invoiceCounters, invoices } from "./tables.js";

/** A counter row, not a sequence: it rolls back with its transaction, so numbers have no gaps. */
async function nextNumber(ctx, organizerId) {
  const [{ issued }] = await ctx.db
    .insert(invoiceCounters)
    .values({ organizerId, issued: 1 })
    .onConflictDoUpdate({
      target: invoiceCounters.organizerId,
      set: { issued: sql`${invoiceCounters.issued} + 1` },
    })
    .returning();
  return `INV-${String(issued).padStart(4, "0")}`;
}

export async function issueInvoice(
  ctx,
  { id, organizerId, talentId, stageName, currency },
  { fee, depositBp },
) {
  const [invoice] = await ctx.db
    .insert(invoices)
    .values({
      bookingId: id,
      stageName,
      organizerName: sql`(select ${publicNameOf(users)} from ${users} where ${users.id} = ${organizerId})`,
      organizerId,
      talentId,
      currency,
      depositBp,
      number: await nextNumber(ctx, organizerId),
      amount: fee,
      platformFee: platformFeeFor(fee),
      issuedAt: ctx.clock.now(),
    })
    .returning();
  return invoice;
}

export async function voidOpenInvoice(ctx, { invoiceId }) {
  if (invoiceId)
    await ctx.db
      .update(invoices)
      .set({ status: "void" })
      .where(and(eq(invoices.id, invoiceId), eq(invoices.status, "open")));
}

export async function markInvoicePaid(ctx, charge, paymentIntentRef) {
  await ctx.db
    .update(invoices)
    .set({ status: "paid", paymentIntentRef, cardLast4: charge.cardLast4, paidAt: ctx.clock.now() })
    .where(eq(invoices.id, charge.invoiceId));
}

/** An invoice counts as refunded only when all of it came back. */
export async function markInvoiceRefunded(ctx, { invoiceId, award }, refundedAmount) {
  await ctx.db
    .update(invoices)
    .set({ refundedAmount, status: award === 0 ? "refunded" : "paid" })
    .where(eq(invoices.id, invoiceId));
}
