import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { useActingFor } from "../../hooks/useActingFor";
import { useGig } from "../../hooks/useGig";
import { useReceivedBids } from "../../hooks/useReceivedBids";
import { useStoredMark } from "../../hooks/useStoredMark";
import { useSuggestedActs } from "../../hooks/useSuggestedActs";
import { useUser } from "../../hooks/useUser";
import { findListedRow } from "../../utils/findListedRow";
import { QueryBoundary, Screen } from "../ui";
import { hasContent } from "../ui/QueryBoundary";
import BidderGigScreen from "./BidderGigScreen";
import GigAboutCard from "./GigAboutCard";
import GigSummaryCard from "./GigSummaryCard";
import OwnGigScreen from "./OwnGigScreen";

/** What the screen's parts will need is asked for together with the gig, not after it. */
function useAskAlongside(gigId, isPending) {
  const { tab = "bids" } = useLocalSearchParams();
  const isOrganizer = useUser().role === "organizer";
  const opensOn = (...tabs) => isPending && isOrganizer && tabs.includes(tab);
  useReceivedBids(gigId, {
    enabled: opensOn("bids", "shortlist"),
    shortlisted: tab === "shortlist" || undefined,
  });
  useSuggestedActs(gigId, { enabled: opensOn("suggested") });
  useStoredMark(gigId, { enabled: isPending && !isOrganizer });
  useActingFor();
}

/** The server sends `lineup` to the gig's organizer and `acts` to the talent side. Anyone else only reads. */
export default function GigScreen() {
  const { t } = useTranslation("gigs");
  const { id } = useLocalSearchParams();
  const query = useGig(id);
  const gig = hasContent(query) ? query.data : undefined;
  useAskAlongside(id, query.isPending);
  if (gig?.lineup) return <OwnGigScreen key={id} gig={gig} />;
  if (gig?.acts) return <BidderGigScreen key={id} gig={gig} />;

  const known = gig ?? findListedRow(["discover"], id) ?? findListedRow(["gigs"], id);
  const named = known ?? findListedRow(["bids"], id, "gigId")?.gig;
  return (
    <Screen title={named?.title ?? t("gig")}>
      {known ? <GigSummaryCard gig={known} /> : null}
      <QueryBoundary query={query}>{() => <GigAboutCard gig={gig} />}</QueryBoundary>
    </Screen>
  );
}
