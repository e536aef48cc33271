import EyeOff from "lucide-react-native/icons/eye-off";
import { useTranslation } from "react-i18next";
import { useOfferDraft } from "../../hooks/useOfferDraft";
import { openScreen } from "../../lib/navigation";
import { EmptyNotice, FormSkeleton, QueryBoundary, Screen } from "../ui";
import OfferForm from "./OfferForm";

export default function OfferFormLoader({ params }) {
  const { t } = useTranslation("offers");
  const sources = useOfferDraft(params);
  if (sources.data?.act.published) return <OfferForm {...sources.data} />;
  return (
    <Screen title={t("form.title")}>
      <QueryBoundary query={sources} skeleton={<FormSkeleton />}>
        {({ act }) => (
          <EmptyNotice
            icon={EyeOff}
            title={t("form.takesNoOffers", { act: act.stageName })}
            action={{ label: t("findTalent"), onPress: () => openScreen("/talent") }}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
