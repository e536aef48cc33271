import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { useRecord } from "../../hooks/useRecord";
import { offerApi } from "../../services/offerApi";
import { findListedRow } from "../../utils/findListedRow";
import { DetailSkeleton, QueryBoundary, Screen } from "../ui";
import { hasContent } from "../ui/QueryBoundary";
import OfferDetail from "./OfferDetail";

export default function OfferScreen() {
  const { t } = useTranslation("offers");
  const { id } = useLocalSearchParams();
  const offer = useRecord(["offer", id], () => offerApi.get(id), {
    placeholderData: () => findListedRow(["offers"], id),
  });
  if (hasContent(offer)) return <OfferDetail offer={offer.data} />;
  return (
    <Screen title={t("offer")}>
      <QueryBoundary query={offer} skeleton={<DetailSkeleton lead="banner" />} />
    </Screen>
  );
}
