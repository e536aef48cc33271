import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/useFormat";
import { openScreen } from "../../lib/navigation";
import { AppText, Avatar, Column, ListCard } from "../ui";
import BidAnswer from "./BidAnswer";
import BidDecisionButtons from "./BidDecisionButtons";
import BidStatusPill from "./BidStatusPill";
import ReceivedBidTags from "./ReceivedBidTags";

/** A bid as the organizer weighs it. Tapping it opens the act's profile. */
export default function ReceivedBidCard({ bid, gig, onDecline }) {
  const { t } = useTranslation("profile");
  const format = useFormat();
  const { stageName, photoUrl, categories, performedCount } = bid.talent;
  const isPending = bid.status === "pending";
  return (
    <ListCard
      testID="received-bid"
      left={<Avatar name={stageName} photoUrl={photoUrl} />}
      title={stageName}
      subtitle={`${format.categories(categories)} · ${t("performed", { count: performedCount })}`}
      right={
        <Column gap={4} style={{ alignItems: "flex-end" }}>
          <AppText variant="amount">{format.money(bid.amount, bid.currency)}</AppText>
          {isPending ? null : <BidStatusPill bid={bid} />}
        </Column>
      }
      actions={isPending && <BidDecisionButtons bid={bid} gig={gig} onDecline={onDecline} />}
      onPress={() => openScreen(`/act/${bid.talentId}`)}
    >
      {bid.message ? <AppText>{bid.message}</AppText> : null}
      {isPending ? <ReceivedBidTags bid={bid} gig={gig} /> : <BidAnswer bid={bid} />}
    </ListCard>
  );
}
