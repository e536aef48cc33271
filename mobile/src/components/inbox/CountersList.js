import { router } from "expo-router";
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import { useTranslation } from "react-i18next";
import { useActingFor } from "../../hooks/useActingFor";
import OfferList from "../offers/OfferList";

export default function CountersList() {
  const { t } = useTranslation("inbox");
  const { talentId } = useActingFor();
  return (
    <OfferList
      filters={{ talentId, countered: true }}
      empty={{
        icon: ArrowLeftRight,
        title: t("noCounters"),
        message: t("noCountersHint"),
        action: { label: t("seeOffers"), onPress: () => router.setParams({ tab: "offers" }) },
      }}
    />
  );
}
