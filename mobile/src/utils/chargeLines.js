import { toBasisPoints } from "@talent-booking/domain/money";
import { PLATFORM_FEE_PCT, splitCharge, splitDeposit } from "@talent-booking/domain/settlement";

/** The figures that an invoice for these terms will have. */
export function chargeFor({ fee, depositPct }) {
  const { charge, platform } = splitCharge({ fee });
  return { ...splitDeposit(fee, toBasisPoints(depositPct)), platformFee: platform, total: charge };
}

/** The lines above an invoice's total. */
export function chargeLines({ deposit, balance, platformFee }, { t, format }) {
  const line = (name, amount, values) => ({ label: t(`payments:lines.${name}`, values), amount });
  return [
    ...(deposit > 0
      ? [line("deposit", deposit), line("balance", balance)]
      : [line("fee", balance)]),
    line("platformFee", platformFee, { percent: format.percent(PLATFORM_FEE_PCT) }),
  ];
}
