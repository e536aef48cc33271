import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { useActingFor } from "../../hooks/useActingFor";
import { useRecord } from "../../hooks/useRecord";
import { useScopeName } from "../../hooks/useScopeName";
import { offerApi } from "../../services/offerApi";
import MyBidsList from "../bids/MyBidsList";
import { Screen, SubTabs } from "../ui";
import CountersList from "./CountersList";
import ReceivedOffersList from "./ReceivedOffersList";

const LISTS = { offers: ReceivedOffersList, bids: MyBidsList, counters: CountersList };

export default function InboxScreen() {
  const { t } = useTranslation("inbox");
  const { talentId } = useActingFor();
  const scopeName = useScopeName();
  const { tab: wanted } = useLocalSearchParams();
  const tab = Object.keys(LISTS).includes(wanted) ? wanted : "offers";
  const { data: live } = useRecord(["offerCounts", talentId], () => offerApi.counts({ talentId }));
  const counts = { offers: live?.sent, counters: live?.countered };
  const List = LISTS[tab];

  return (
    <Screen
      title={t("common:places.inbox")}
      subtitle={scopeName}
      scroll={false}
      top={
        <SubTabs
          options={Object.keys(LISTS).map((value) => ({
            value,
            label: t(`tabs.${value}`),
            count: counts[value],
          }))}
          value={tab}
          onChange={(next) => router.setParams({ tab: next })}
        />
      }
    >
      <List />
    </Screen>
  );
}
