import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/useFormat";
import { openScreen } from "../../lib/navigation";
import { Column, Divider, Figure, ListCard, Row, StatusPill } from "../ui";
import PayoutPrompt from "./PayoutPrompt";

/** A representative keeps the line of an act that has left, but not its booking or its account. */
export default function PayoutSharesCard({ payout, isOnRoster }) {
  const { t } = useTranslation("payments");
  const format = useFormat();
  const figure = (share, props) => (
    <Figure
      variant="amount"
      label={t(`shares.${share}`)}
      value={format.money(payout[share], payout.currency)}
      {...props}
    />
  );
  return (
    <Column gap={6}>
      <ListCard
        testID="payout-card"
        title={payout.title}
        subtitle={`${format.day(payout.performanceAt, payout.timeZone)} · ${payout.stageName}`}
        right={<StatusPill kind="payout" status={payout.status} />}
        onPress={isOnRoster ? () => openScreen(`/booking/${payout.bookingId}`) : undefined}
      >
        <Divider />
        <Row spread wrap>
          {figure("gross")}
          {figure("commission")}
          {figure("net", { color: "accentText" })}
        </Row>
      </ListCard>
      <PayoutPrompt key={payout.id} payout={payout} commissionOnly={!isOnRoster} />
    </Column>
  );
}
