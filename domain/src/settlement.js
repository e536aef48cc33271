import { shareOf } from "./money.js";
import { HOUR } from "./time.js";

export const PLATFORM_FEE_PCT = 5;

export const platformFeeFor = (fee) => shareOf(fee, PLATFORM_FEE_PCT * 100);

/**
 * Divides a booking's charge. `award` is the part of the fee that goes to the talent side.
 * Previews and the ledger both call this, so they cannot disagree.
 */
export function splitCharge({ fee, award = fee, commissionBp = 0 }) {
  const charge = fee + platformFeeFor(fee);
  const commission = shareOf(award, commissionBp);
  const platform = award === fee ? charge - fee : 0;
  return {
    charge,
    award,
    commission,
    net: award - commission,
    platform,
    refund: charge - award - platform,
  };
}

export function splitDeposit(fee, depositBp) {
  const deposit = shareOf(fee, depositBp);
  return { deposit, balance: fee - deposit };
}

export const freeCancellationUntil = (performanceAt, cancelWindowHours) =>
  new Date(+new Date(performanceAt) - cancelWindowHours * HOUR);

/** The talent side's award when `side` cancels a paid booking. An act is not paid for dropping out. */
export function cancellationAward(
  { fee, cancelFeeBp, cancelWindowHours, performanceAt },
  side,
  now,
) {
  const isLate = now > freeCancellationUntil(performanceAt, cancelWindowHours);
  return side === "organizer" && isLate ? shareOf(fee, cancelFeeBp) : 0;
}
