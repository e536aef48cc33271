import { isDeepStrictEqual } from "node:util";
import { splitCharge } from "@talent-booking/domain/settlement";
import { SECURED_STATUSES } from "@talent-booking/domain/states/booking";
import { and, gt, inArray, isNotNull } from "drizzle-orm";
import { bookings } from "../bookings/tables.js";
import { gatewayNamed, lookUp } from "./gateways.js";
import { chargeKey, TRANSFER_SHARES, transferKey } from "./keys.js";
import { ACCOUNTS_BY_SHARE } from "./ledger.js";
import { sharesToTransfer } from "./settling.js";
import { charges, invoices, ledgerEntries, payouts, transfers } from "./tables.js";

const BATCH = 500;

/** Invoiced bookings with all their money records, as of one moment. */
function readBooks(ctx, where) {
  const read = async (db) => {
    const rows = await db
      .select()
      .from(bookings)
      .where(and(isNotNull(bookings.invoiceId), where))
      .orderBy(bookings.id)
      .limit(BATCH);
    const books = new Map(rows.map((booking) => [booking.id, { booking }]));
    for (const [name, table] of Object.entries({
      charges,
      invoices,
      ledgerEntries,
      payouts,
      transfers,
    })) {
      for (const book of books.values()) book[name] = [];
      for (const row of await db
        .select()
        .from(table)
        .where(inArray(table.bookingId, [...books.keys()])))
        books.get(row.bookingId)[name].push(row);
    }
    return [...books.values()];
  };
  return ctx.db.transaction(read, { isolationLevel: "repeatable read", accessMode: "read only" });
}

const amountsByShare = (rows) =>
  Object.fromEntries(
    rows.filter(({ amount }) => amount > 0).map(({ share, amount }) => [share, amount]),
  );

/** `[what, found, expected]` for everything that follows from the booking's fee, rate and award. */
function ownComparisons(book) {
  const { booking } = book;
  const isSettled = booking.award !== null;
  const isPaid = isSettled || SECURED_STATUSES.includes(booking.status);
  const split = splitCharge({ ...booking, award: booking.award ?? booking.fee });
  const sent = book.transfers.filter(({ status }) => status === "paid");
  const paidInvoices = book.invoices.filter(({ status }) => ["paid", "refunded"].includes(status));
  const owed = isSettled
    ? sharesToTransfer(split).map((share) => ({ share, amount: split[share] }))
    : [];
  const posted = [
    { share: "charge", amount: isPaid ? split.charge : 0 },
    { share: "platform", amount: isSettled ? split.platform : 0 },
    ...sent,
  ];
  const misposted = ({ share, fromAccount, toAccount, currency }) =>
    currency !== booking.currency ||
    !isDeepStrictEqual({ fromAccount, toAccount }, ACCOUNTS_BY_SHARE[share]);

  return [
    [
      "charges",
      book.charges.filter(({ status }) => status === "succeeded").map(({ amount }) => amount),
      isPaid ? [split.charge] : [],
    ],
    [
      "paid invoices",
      paidInvoices.map((invoice) => [invoice.amount + invoice.platformFee, invoice.refundedAmount]),
      isPaid ? [[split.charge, amountsByShare(sent).refund ?? 0]] : [],
    ],
    ["settlement", isSettled, isPaid && !["confirmed", "disputed"].includes(booking.status)],
    ["transfers", amountsByShare(book.transfers), amountsByShare(owed)],
    [
      "payouts",
      book.payouts.map(({ gross, commission, net }) => [gross, commission, net]),
      booking.award ? [[split.award, split.commission, split.net]] : [],
    ],
    ["ledger", amountsByShare(book.ledgerEntries), amountsByShare(posted)],
    [
      "misposted ledger entries",
      book.ledgerEntries.filter(misposted).map(({ share }) => share),
      [],
    ],
  ];
}

/** The same for the gateway's books. It also asks about keys that we have no record of using. */
function gatewayComparisons(ctx, book) {
  const { booking } = book;
  const gateway =
    book.charges.find(({ status }) => status === "succeeded")?.gateway ?? ctx.gateway.name;
  const unused = [
    chargeKey(booking, book.charges.length + 1),
    ...TRANSFER_SHARES.map((share) => transferKey(booking.id, share)),
  ];
  const operations = new Map(
    [...unused.map((key) => ({ key, gateway })), ...book.charges, ...book.transfers].map(
      (operation) => [operation.key, operation],
    ),
  );
  const isUnderWay = ({ share, status }) => status === (share ? "in_transit" : "pending");

  return Promise.all(
    [...operations.values()]
      .filter((operation) => !isUnderWay(operation))
      .map(async ({ key, gateway, status, amount }) => {
        const theirs = await lookUp(gatewayNamed(ctx, gateway), key);
        return [
          `gateway operation ${key}`,
          theirs?.status === "succeeded" ? theirs.amount : 0,
          ["succeeded", "paid"].includes(status) ? amount : 0,
        ];
      }),
  );
}

async function mismatchesIn(ctx, book) {
  return [...ownComparisons(book), ...(await gatewayComparisons(ctx, book))]
    .filter(([, actual, expected]) => !isDeepStrictEqual(actual, expected))
    .map(
      ([what, actual, expected]) =>
        `Booking ${book.booking.id}: ${what}: found ${JSON.stringify(actual)}, expected ${JSON.stringify(expected)}`,
    );
}

/** Checks the ledger against bookings and the gateway, and describes each mismatch. */
export async function auditLedger(ctx) {
  const mismatches = [];
  let books = await readBooks(ctx);
  while (books.length > 0) {
    for (const book of books) {
      if ((await mismatchesIn(ctx, book)).length === 0) continue;
      // On a running server the gateway may have moved on since the books were read.
      const [again] = await readBooks(ctx, inArray(bookings.id, [book.booking.id]));
      mismatches.push(...(await mismatchesIn(ctx, again)));
    }
    books = await readBooks(ctx, gt(bookings.id, books.at(-1).booking.id));
  }
  return mismatches;
}
