import { useTranslation } from "react-i18next";
import TakeHomeLines from "../bids/TakeHomeLines";

/** What `amount` leaves the act, at the commission that this booking fixed. */
export default function EarningsLines({ booking, amount, label }) {
  const { t } = useTranslation("payments");
  return (
    <TakeHomeLines
      amount={amount}
      currency={booking.currency}
      commissionPct={booking.money.commissionPct}
      actName={booking.talent.stageName}
      lines={[{ label: label ?? t("lines.fee"), amount }]}
    />
  );
}
