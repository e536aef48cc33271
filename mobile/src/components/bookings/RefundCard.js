import { useTranslation } from "react-i18next";
import { Card, StatusPill } from "../ui";
import SettlementLines from "./SettlementLines";

export default function RefundCard({ booking }) {
  const { t } = useTranslation("payments");
  const status = booking.invoice.refundedAmount > 0 ? "paid" : "in_transit";
  return (
    <Card testID="refund" label={t("refund")} right={<StatusPill kind="payout" status={status} />}>
      <SettlementLines booking={booking} shares={booking.money} />
    </Card>
  );
}
