import { platformFeeFor } from "@talent-booking/domain/settlement";
import { and, eq, sql } from "drizzle-orm";
import { users } from "../accounts/tables.js";
import { publicNameOf } from "../accounts/users.js";
import { firstRow, statement, updateById } from "../platform/statements.js";
import { invoiceCounters, invoices } from "./tables.js";

const updateInvoice = updateById(invoices);

/** A counter row, not a sequence: it rolls back with its transaction, so numbers have no gaps. */
const countInvoice = firstRow(({ db }, { organizerId }) =>
  db
    .insert(invoiceCounters)
    .values({ organizerId, issued: 1 })
    .onConflictDoUpdate({
      target: invoiceCounters.organizerId,
      set: { issued: sql`${invoiceCounters.issued} + 1` },
    })
    .returning(),
);

const insertInvoice = firstRow(({ db }, invoice) => {
  const organizerName = sql`(select ${publicNameOf(users)} from ${users} where ${users.id} = ${invoice.organizerId})`;
  return db
    .insert(invoices)
    .values({ ...invoice, organizerName })
    .returning();
});

const voidIfOpen = statement(({ db }, { id }) =>
  db
    .update(invoices)
    .set({ status: "void" })
    .where(and(eq(invoices.id, id), eq(invoices.status, "open"))),
);

export async function issueInvoice(ctx, booking, { fee, depositBp }) {
  const { id: bookingId, organizerId, talentId, stageName, currency } = booking;
  const { issued } = await countInvoice(ctx, { organizerId });
  return insertInvoice(ctx, {
    bookingId,
    organizerId,
    talentId,
    stageName,
    currency,
    depositBp,
    number: `INV-${String(issued).padStart(4, "0")}`,
    amount: fee,
    platformFee: platformFeeFor(fee),
    issuedAt: ctx.clock.now(),
  });
}

export async function voidOpenInvoice(ctx, { invoiceId }) {
  if (invoiceId) await voidIfOpen(ctx, { id: invoiceId });
}

export const markInvoicePaid = (ctx, { invoiceId, cardLast4 }, paymentIntentRef) =>
  updateInvoice(ctx, {
    id: invoiceId,
    status: "paid",
    paymentIntentRef,
    cardLast4,
    paidAt: ctx.clock.now(),
  });

/** An invoice counts as refunded only when all of it came back. */
export const markInvoiceRefunded = (ctx, { invoiceId, award }, refundedAmount) =>
  updateInvoice(ctx, { id: invoiceId, refundedAmount, status: award === 0 ? "refunded" : "paid" });
