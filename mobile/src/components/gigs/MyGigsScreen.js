import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { useUser } from "../../hooks/useUser";
import { accountName } from "../../utils/accountName";
import SentOffersList from "../offers/SentOffersList";
import { Screen, SubTabs } from "../ui";
import OwnGigsList from "./OwnGigsList";

const TABS = ["current", "past", "offers"];

export default function MyGigsScreen() {
  const { t } = useTranslation("gigs");
  const user = useUser();
  const asked = useLocalSearchParams().tab;
  const tab = TABS.includes(asked) ? asked : TABS[0];
  return (
    <Screen
      title={t("title")}
      subtitle={accountName(user)}
      scroll={false}
      top={
        <SubTabs
          options={TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
          value={tab}
          onChange={(value) => router.setParams({ tab: value })}
        />
      }
    >
      {tab === "offers" ? <SentOffersList /> : <OwnGigsList key={tab} group={tab} />}
    </Screen>
  );
}
