import { useTranslation } from "react-i18next";
import { Card, StatusPill } from "../ui";
import EarningsLines from "./EarningsLines";

/** The talent side's payout or, until the booking is settled, what it will be. */
export default function EarningsCard({ booking }) {
  const { t } = useTranslation("payments");
  const { money, payout } = booking;
  const outlook = booking.status === "disputed" ? "ifReleased" : "afterPerforming";
  return (
    <Card
      testID="payout"
      label={t(payout ? "payout" : outlook)}
      right={payout && <StatusPill kind="payout" status={payout.status} />}
    >
      <EarningsLines
        booking={booking}
        amount={money.award}
        label={money.award < booking.fee ? t("lines.partOfFee") : undefined}
      />
    </Card>
  );
}
