import { splitCharge } from "@talent-booking/domain/settlement";
import { updateBooking } from "../bookings/state.js";
import { schedule } from "../platform/jobs.js";
import { insertAll, insertInto } from "../platform/statements.js";
import { chargesOf } from "./chargeRows.js";
import { TRANSFER_SHARES, transferKey } from "./keys.js";
import { postToLedger } from "./ledger.js";
import { payouts, transfers } from "./tables.js";

const insertPayout = insertInto(payouts);
const insertTransfers = insertAll(transfers);

/** A payout follows its net transfer, so that one exists even when commission leaves nothing. */
export const sharesToTransfer = (split) =>
  TRANSFER_SHARES.filter((share) => split[share === "net" ? "award" : share] > 0);

export const transferJob = ({ key }) => ({ kind: "payments.transfer", subjectId: key });

/** Divides a locked, paid booking's escrow by its award, once. Jobs then make the transfers. */
export async function settle(ctx, booking, award) {
  const { id: bookingId, talentId, repUserId, organizerId, currency } = booking;
  const charge = (await chargesOf(ctx, { bookingId })).find(({ status }) => status === "succeeded");
  const split = splitCharge({ ...booking, award });
  await updateBooking(ctx, booking, { award });
  await postToLedger(ctx, booking, "platform", split.platform);

  if (award > 0) {
    await insertPayout(ctx, {
      bookingId,
      talentId,
      repUserId,
      currency,
      gross: award,
      commission: split.commission,
      platformFee: split.platform,
      net: split.net,
      createdAt: ctx.clock.now(),
    });
  }
  const holders = { net: talentId, commission: repUserId, refund: organizerId };
  const owed = sharesToTransfer(split).map((share) => ({
    key: transferKey(bookingId, share),
    bookingId,
    share,
    holderId: holders[share],
    gateway: charge.gateway,
    amount: split[share],
    currency,
    destination: share === "refund" ? charge.ref : null,
  }));
  await insertTransfers(ctx, owed);
  await schedule(ctx, ...owed.map(transferJob));
}
