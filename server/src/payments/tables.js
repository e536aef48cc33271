import { sql } from "drizzle-orm";
import {
  boolean,
  check,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { users } from "../accounts/tables.js";
import { bookings } from "../bookings/tables.js";
import { instant, money, oneOf, primaryId } from "../platform/columns.js";
import { talents } from "../talent/tables.js";

const bookingId = () =>
  uuid()
    .notNull()
    .references(() => bookings.id);
const userId = () => uuid().references(() => users.id);

/** Only the gateway knows the number; we keep its token and the last four digits. */
const instrumentColumns = () => ({
  id: primaryId(),
  gateway: text().notNull(),
  token: text().notNull(),
  last4: text().notNull(),
  createdAt: instant().notNull(),
});

export const cards = pgTable(
  "cards",
  { ...instrumentColumns(), userId: userId().notNull() },
  (card) => [index().on(card.userId)],
);

export const payoutAccounts = pgTable(
  "payout_accounts",
  {
    ...instrumentColumns(),
    // An act, or a representative for their commission.
    holderId: uuid().notNull(),
    // False while it waits for the act's owner.
    approved: boolean().notNull(),
  },
  (account) => [
    unique("payout_accounts_one").on(account.holderId, account.gateway, account.approved),
  ],
);

export const invoiceCounters = pgTable("invoice_counters", {
  organizerId: userId().primaryKey(),
  issued: integer().notNull(),
});

export const invoices = pgTable(
  "invoices",
  {
    id: primaryId(),
    bookingId: bookingId(),
    organizerId: userId().notNull(),
    talentId: uuid()
      .notNull()
      .references(() => talents.id),
    number: text().notNull(),
    // As they were at issue: an invoice outlives a rename or a deleted account.
    organizerName: text().notNull(),
    stageName: text().notNull(),
    amount: money().notNull(),
    platformFee: money().notNull(),
    depositBp: integer().notNull(),
    currency: text().notNull(),
    status: text().notNull().default("open"),
    refundedAmount: money().notNull().default(0),
    paymentIntentRef: text(),
    cardLast4: text(),
    issuedAt: instant().notNull(),
    paidAt: instant(),
  },
  (invoice) => [
    oneOf("invoices_status", invoice.status, ["open", "paid", "refunded", "void"]),
    unique("invoices_number").on(invoice.organizerId, invoice.number),
    uniqueIndex("invoices_one_live")
      .on(invoice.bookingId)
      .where(sql`${invoice.status} <> 'void'`),
    index().on(invoice.organizerId, invoice.id),
    index().on(invoice.talentId, invoice.id),
  ],
);

export const charges = pgTable(
  "charges",
  {
    key: text().primaryKey(),
    bookingId: bookingId(),
    invoiceId: uuid()
      .notNull()
      .references(() => invoices.id),
    requestKey: text(),
    gateway: text().notNull(),
    cardToken: text().notNull(),
    cardLast4: text().notNull(),
    amount: money().notNull(),
    currency: text().notNull(),
    status: text().notNull().default("pending"),
    ref: text(),
    createdAt: instant().notNull(),
  },
  (charge) => [
    oneOf("charges_status", charge.status, ["pending", "succeeded", "failed"]),
    uniqueIndex("charges_one_live")
      .on(charge.bookingId)
      .where(sql`${charge.status} <> 'failed'`),
    index().on(charge.bookingId),
  ],
);

/** The talent side's part of a settlement. Its status is that of its net transfer. */
export const payouts = pgTable(
  "payouts",
  {
    id: primaryId(),
    bookingId: bookingId().unique(),
    talentId: uuid()
      .notNull()
      .references(() => talents.id),
    repUserId: userId(),
    gross: money().notNull(),
    commission: money().notNull(),
    platformFee: money().notNull(),
    net: money().notNull(),
    currency: text().notNull(),
    createdAt: instant().notNull(),
  },
  (payout) => [index().on(payout.talentId, payout.id), index().on(payout.repUserId, payout.id)],
);

export const transfers = pgTable(
  "transfers",
  {
    // "<booking id>:<share>", so that not even a restored backup can repeat it.
    key: text().primaryKey(),
    bookingId: bookingId(),
    share: text().notNull(),
    // The act, the representative or the organizer that is owed the money.
    holderId: uuid().notNull(),
    gateway: text().notNull(),
    amount: money().notNull(),
    currency: text().notNull(),
    status: text().notNull().default("pending"),
    // The gateway's token for the account, or its reference for the charge to refund.
    destination: text(),
    accountId: uuid(),
    ref: text(),
    paidAt: instant(),
  },
  (transfer) => [
    oneOf("transfers_share", transfer.share, ["net", "commission", "refund"]),
    oneOf("transfers_status", transfer.status, ["pending", "in_transit", "paid", "failed"]),
    unique("transfers_once").on(transfer.bookingId, transfer.share),
    index("transfers_owed")
      .on(transfer.holderId)
      .where(sql`${transfer.status} <> 'paid'`),
  ],
);

/** Each row debits one account and credits another by the same amount. Triggers keep it append-only. */
export const ledgerEntries = pgTable(
  "ledger_entries",
  {
    bookingId: bookingId(),
    share: text().notNull(),
    fromAccount: text().notNull(),
    toAccount: text().notNull(),
    amount: money().notNull(),
    currency: text().notNull(),
    at: instant().notNull(),
  },
  (entry) => [
    primaryKey({ columns: [entry.bookingId, entry.share] }),
    check("ledger_entries_amount", sql`${entry.amount} > 0`),
  ],
);

/** The test gateway's own books, which only it reads and writes. */
export const testGatewayOperations = pgTable("test_gateway_operations", {
  key: text().primaryKey(),
  ref: text().notNull(),
  status: text().notNull(),
  amount: money().notNull(),
  currency: text().notNull(),
});
