import { useFormat } from "../../hooks/useFormat";
import { useUser } from "../../hooks/useUser";
import { openScreen } from "../../lib/navigation";
import SplitFigures from "../statements/SplitFigures";
import { Column, Divider, ListCard, StatusPill } from "../ui";
import PayoutPrompt from "./PayoutPrompt";

/** A representative keeps the line of an act that has left, but not its booking or its account. */
export default function PayoutSharesCard({ payout, isOnRoster }) {
  const format = useFormat();
  const day = format.day(payout.performanceAt, payout.timeZone);
  const isOwnAct = useUser().role === "talent";
  return (
    <Column gap={6}>
      <ListCard
        testID="payout-card"
        title={payout.title}
        subtitle={isOwnAct ? day : `${day} · ${payout.stageName}`}
        right={<StatusPill kind="payout" status={payout.status} />}
        onPress={isOnRoster ? () => openScreen(`/booking/${payout.bookingId}`) : undefined}
      >
        <Divider />
        <SplitFigures split={payout} currency={payout.currency} />
      </ListCard>
      <PayoutPrompt key={payout.id} payout={payout} commissionOnly={!isOnRoster} />
    </Column>
  );
}
