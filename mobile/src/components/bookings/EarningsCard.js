import { useTranslation } from "react-i18next";
import PayoutLines from "../payments/PayoutLines";
import { Card, StatusPill } from "../ui";

/** The talent side's payout or, until the booking is settled, what it will be. */
export default function EarningsCard({ booking }) {
  const { t } = useTranslation("payments");
  const { money, payout } = booking;
  return (
    <Card
      testID="payout"
      label={t(payout ? "payout" : "afterPerforming")}
      right={payout && <StatusPill kind="payout" status={payout.status} />}
    >
      <PayoutLines
        {...money}
        gross={money.award}
        grossLabel={t(money.award === booking.fee ? "lines.fee" : "lines.partOfFee")}
        currency={booking.currency}
        stageName={booking.talent.stageName}
      />
    </Card>
  );
}
