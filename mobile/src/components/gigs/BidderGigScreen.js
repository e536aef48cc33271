import { useLocalSearchParams } from "expo-router";
import Lock from "lucide-react-native/icons/lock";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useActingFor } from "../../hooks/useActingFor";
import { useBidForm } from "../../hooks/useBidForm";
import { useFormat } from "../../hooks/useFormat";
import { useSearcher } from "../../hooks/useSearcher";
import BidResultsSheet from "../bids/BidResultsSheet";
import OwnBidCard from "../bids/OwnBidCard";
import PlaceBidButton from "../bids/PlaceBidButton";
import PlaceBidCard from "../bids/PlaceBidCard";
import ReviseBidSheet from "../bids/ReviseBidSheet";
import SaveGigButton from "../discover/SaveGigButton";
import ScoreBreakdownCard from "../discover/ScoreBreakdownCard";
import { AppText, Avatar, Banner, Screen } from "../ui";
import { biddingState } from "./biddingState";
import GigAboutCard from "./GigAboutCard";
import GigSummaryCard from "./GigSummaryCard";

export default function BidderGigScreen({ gig }) {
  const { t } = useTranslation("gigs");
  const format = useFormat();
  const { talentId } = useActingFor();
  const { matchOf } = useSearcher();
  const preferredIds = useLocalSearchParams().talentId?.split(",") ?? [talentId];
  const bidding = useBidForm(gig, preferredIds);
  const [revising, setRevising] = useState(null);
  const isOpen = gig.actions.includes("bid");
  const leadActId = (bidding.chosen[0] ?? gig.acts[0])?.id;
  const bids = gig.acts.flatMap(({ bid }) => bid ?? []);

  return (
    <Screen
      title={gig.title}
      subtitle={biddingState(gig, t, format)}
      right={<SaveGigButton gig={gig} />}
      refreshable
      footer={<PlaceBidButton isOpen={isOpen} bidding={bidding} onRevise={setRevising} />}
    >
      {isOpen ? null : <Banner tone="over" icon={Lock} message={t(`noBidding.${gig.status}`)} />}
      <GigSummaryCard gig={gig} distanceKm={matchOf(gig, leadActId)?.distanceKm} />
      {bids.map((bid) => (
        <OwnBidCard
          key={bid.id}
          bid={bid}
          left={<Avatar name={bid.talent.stageName} photoUrl={bid.talent.photoUrl} />}
          title={t("bidOf", { amount: format.money(bid.amount, bid.currency) })}
          subtitle={bid.talent.stageName}
          onRevise={setRevising}
        >
          {bid.message ? <AppText>{bid.message}</AppText> : null}
        </OwnBidCard>
      ))}
      <GigAboutCard gig={gig} />
      {isOpen ? <ScoreBreakdownCard gig={gig} talentId={leadActId} /> : null}
      {isOpen ? <PlaceBidCard gig={gig} bidding={bidding} /> : null}
      {revising ? <ReviseBidSheet bid={revising} onClose={() => setRevising(null)} /> : null}
      {bidding.results ? (
        <BidResultsSheet gig={gig} results={bidding.results} onClose={bidding.closeResults} />
      ) : null}
    </Screen>
  );
}
