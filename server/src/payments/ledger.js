import { insertInto } from "../platform/statements.js";
import { ledgerEntries } from "./tables.js";

export const ACCOUNTS_BY_SHARE = {
  charge: { fromAccount: "organizer", toAccount: "escrow" },
  net: { fromAccount: "escrow", toAccount: "talent" },
  commission: { fromAccount: "escrow", toAccount: "representative" },
  platform: { fromAccount: "escrow", toAccount: "platform" },
  refund: { fromAccount: "escrow", toAccount: "organizer" },
};

const insertEntry = insertInto(ledgerEntries);

/** Posts one share of a booking's money, in the transaction of the change that moved it. */
export async function postToLedger(ctx, booking, share, amount) {
  if (amount === 0) return;
  await insertEntry(ctx, {
    bookingId: booking.id,
    share,
    ...ACCOUNTS_BY_SHARE[share],
    amount,
    currency: booking.currency,
    at: ctx.clock.now(),
  });
}
