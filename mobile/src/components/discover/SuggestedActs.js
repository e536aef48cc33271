import MicVocal from "lucide-react-native/icons/mic-vocal";
import { useTranslation } from "react-i18next";
import { useCommand } from "../../hooks/useCommand";
import { useSuggestedActs } from "../../hooks/useSuggestedActs";
import { openScreen } from "../../lib/navigation";
import { discoverApi } from "../../services/discoverApi";
import { AppText, EmptyNotice, PagedList } from "../ui";
import SuggestedActCard from "./SuggestedActCard";

export default function SuggestedActs({ gig }) {
  const { t } = useTranslation("discover");
  const acts = useSuggestedActs(gig.id);
  const invite = useCommand((talentId) => discoverApi.invite(gig.id, talentId), {
    successMessage: t("suggested.sent"),
  });
  return (
    <PagedList
      query={acts}
      header={acts.items.length > 0 && <AppText variant="caption">{t("suggested.intro")}</AppText>}
      renderItem={(act) => <SuggestedActCard act={act} gig={gig} invite={invite} />}
      empty={
        <EmptyNotice
          icon={MicVocal}
          title={t("suggested.none", { city: gig.city })}
          message={t("suggested.noneHint")}
          action={{ label: t("suggested.browse"), onPress: () => openScreen("/talent") }}
        />
      }
    />
  );
}
