import { router, useLocalSearchParams } from "expo-router";
import Ban from "lucide-react-native/icons/ban";
import Copy from "lucide-react-native/icons/copy";
import Lock from "lucide-react-native/icons/lock";
import LockOpen from "lucide-react-native/icons/lock-open";
import Pencil from "lucide-react-native/icons/pencil";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/useFormat";
import { useGigCommands } from "../../hooks/useGigCommands";
import { openScreen } from "../../lib/navigation";
import ReceivedBidsList from "../bids/ReceivedBidsList";
import SuggestedActs from "../discover/SuggestedActs";
import { Screen, SubTabs } from "../ui";
import Lineup from "./Lineup";
import ReopenGigSheet from "./ReopenGigSheet";
import SlotsCard from "./SlotsCard";

export default function OwnGigScreen({ gig }) {
  const { t } = useTranslation("gigs");
  const format = useFormat();
  const { close, cancel } = useGigCommands(gig);
  const [isReopening, setReopening] = useState(false);
  const may = (action) => gig.actions.includes(action);
  const isHiring = may("edit") && gig.status !== "filled";

  const tabs = [
    { value: "bids", count: gig.pendingCount },
    isHiring && { value: "shortlist", count: gig.shortlistCount },
    { value: "lineup", count: gig.slotsFilled },
    isHiring && { value: "suggested" },
  ]
    .filter(Boolean)
    .map((option) => ({ ...option, label: t(`tabs.${option.value}`) }));
  const asked = useLocalSearchParams().tab;
  const tab = tabs.find(({ value }) => value === asked)?.value ?? (isHiring ? "bids" : "lineup");
  const showTab = (value) => router.setParams({ tab: value });

  const reopen = () => setReopening(true);
  const header = <SlotsCard gig={gig} onReopen={reopen} />;
  const menu = [
    may("edit") && {
      label: t("edit.title"),
      icon: Pencil,
      onPress: () => openScreen(`/gig/${gig.id}/edit`),
    },
    { label: t("duplicate"), icon: Copy, onPress: () => openScreen(`/gig/new?copy=${gig.id}`) },
    may("close") && { label: t("close.action"), icon: Lock, onPress: close },
    may("reopen") && { label: t("reopen.title"), icon: LockOpen, onPress: reopen },
    may("edit") && { label: t("cancel.action"), icon: Ban, danger: true, onPress: cancel },
  ];

  return (
    <Screen
      title={gig.title}
      subtitle={`${format.moment(gig.startAt, gig.timeZone)} · ${gig.city}`}
      menu={menu}
      top={<SubTabs options={tabs} value={tab} onChange={showTab} />}
      scroll={false}
    >
      {tab === "bids" ? (
        <ReceivedBidsList gig={gig} header={header} onSuggest={() => showTab("suggested")} />
      ) : null}
      {tab === "shortlist" ? <ReceivedBidsList gig={gig} header={header} shortlisted /> : null}
      {tab === "lineup" ? (
        <Lineup gig={gig} header={header} onShowBids={() => showTab("bids")} />
      ) : null}
      {tab === "suggested" ? <SuggestedActs gig={gig} /> : null}
      {isReopening ? <ReopenGigSheet gig={gig} onClose={() => setReopening(false)} /> : null}
    </Screen>
  );
}
