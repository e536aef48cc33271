/** An act's fee range in words. Either bound may be missing. */
export function feeRangeText({ feeMin, feeMax, currency }, format, t) {
  if (feeMin !== null && feeMax !== null) return format.moneyRange(feeMin, feeMax, currency);
  if (feeMin === null && feeMax === null) return t("profile:feeOnRequest");
  const amount = format.money(feeMin ?? feeMax, currency);
  return t(feeMax === null ? "profile:feeFrom" : "profile:feeUpTo", { amount });
}
