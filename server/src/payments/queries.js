import { splitDeposit } from "@talent-booking/domain/settlement";
import { and, eq, getTableColumns, or } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { bookings } from "../bookings/tables.js";
import { newestFirstList } from "../platform/paging.js";
import { firstRow } from "../platform/statements.js";
import { mayActFor } from "../talent/authority.js";
import { inScope } from "../talent/scope.js";
import { talents } from "../talent/tables.js";
import { invoices, payouts, transfers } from "./tables.js";

const bookingFacts = {
  title: bookings.title,
  performanceAt: bookings.performanceAt,
  timeZone: bookings.timeZone,
};

const selectInvoices = (ctx) =>
  ctx.db
    .select({ ...getTableColumns(invoices), ...bookingFacts })
    .from(invoices)
    .innerJoin(bookings, eq(bookings.id, invoices.bookingId));

const presentInvoice = (ctx, { cardLast4, ...invoice }) => ({
  ...invoice,
  ...splitDeposit(invoice.amount, invoice.depositBp),
  total: invoice.amount + invoice.platformFee,
  ...(ctx.user.id === invoice.organizerId && { cardLast4 }),
});

const invoiceById = firstRow((ctx, { id }) => selectInvoices(ctx).where(eq(invoices.id, id)));

export const findInvoice = async (ctx, id) => presentInvoice(ctx, await invoiceById(ctx, { id }));

export const listInvoices = newestFirstList(
  invoices.id,
  (ctx, { talentId }) => ({
    select: selectInvoices(ctx),
    where: inScope(ctx, invoices, talentId),
  }),
  presentInvoice,
);

const [net, commission] = ["net", "commission"].map((share) => alias(transfers, share));

const selectPayouts = (ctx) =>
  ctx.db
    .select({
      ...getTableColumns(payouts),
      ...bookingFacts,
      stageName: talents.stageName,
      status: net.status,
      transferRef: net.ref,
      paidAt: net.paidAt,
      commissionStatus: commission.status,
    })
    .from(payouts)
    .innerJoin(bookings, eq(bookings.id, payouts.bookingId))
    .innerJoin(talents, eq(talents.id, payouts.talentId))
    .innerJoin(net, and(eq(net.bookingId, payouts.bookingId), eq(net.share, "net")))
    .leftJoin(
      commission,
      and(eq(commission.bookingId, payouts.bookingId), eq(commission.share, "commission")),
    );

export const findPayout = firstRow((ctx, { bookingId }) =>
  selectPayouts(ctx).where(eq(payouts.bookingId, bookingId)),
);

/** A representative also keeps the lines on which they earned commission for an act that has left. */
const visiblePayouts = (user) =>
  user.role === "representative"
    ? or(mayActFor(user, payouts.talentId), eq(payouts.repUserId, user.id))
    : mayActFor(user, payouts.talentId);

export const listPayouts = newestFirstList(payouts.id, (ctx, { talentId }) => ({
  select: selectPayouts(ctx),
  where: and(visiblePayouts(ctx.user), talentId && eq(payouts.talentId, talentId)),
}));
