import Archive from "lucide-react-native/icons/archive";
import Gavel from "lucide-react-native/icons/gavel";
import Star from "lucide-react-native/icons/star";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { BID_SORTS, useReceivedBids } from "../../hooks/useReceivedBids";
import { ChoiceChips, EmptyNotice, ListSkeleton, PagedList } from "../ui";
import DeclineBidSheet from "./DeclineBidSheet";
import ReceivedBidCard from "./ReceivedBidCard";

/** A gig's pending bids in a chosen order, or only those `shortlisted`. The last chip shows the answered ones. */
export default function ReceivedBidsList({ gig, shortlisted, header, onSuggest }) {
  const { t } = useTranslation("bids", { keyPrefix: "received" });
  const [view, setView] = useState(BID_SORTS[0]);
  const [declining, setDeclining] = useState(null);
  const showsAnswered = view === "answered";
  const bids = useReceivedBids(gig.id, { view, shortlisted });

  function emptyNotice() {
    const notice = (icon, key) => ({ icon, title: t(key), message: t(`${key}Hint`) });
    if (shortlisted) return notice(Star, "noShortlist");
    if (showsAnswered) return notice(Archive, "noAnswered");
    if (gig.status === "open")
      return {
        ...notice(Gavel, "noBids"),
        action: { label: t("seeSuggested"), onPress: onSuggest },
      };
    const action = {
      label: t("seeAnswered"),
      variant: "outline",
      onPress: () => setView("answered"),
    };
    return { icon: Gavel, title: t("noBids"), action };
  }

  return (
    <>
      <PagedList
        query={bids}
        header={
          <>
            {header}
            <ChoiceChips
              scroll
              label={t("order")}
              options={(shortlisted ? BID_SORTS : [...BID_SORTS, "answered"]).map((value) => ({
                value,
                label: t(value),
              }))}
              value={view}
              onChange={setView}
            />
          </>
        }
        skeleton={<ListSkeleton avatar />}
        empty={<EmptyNotice {...emptyNotice()} />}
        renderItem={(bid) => <ReceivedBidCard bid={bid} gig={gig} onDecline={setDeclining} />}
      />
      {declining ? <DeclineBidSheet bid={declining} onClose={() => setDeclining(null)} /> : null}
    </>
  );
}
