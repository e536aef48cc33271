import Send from "lucide-react-native/icons/send";
import { useTranslation } from "react-i18next";
import { openScreen } from "../../lib/navigation";
import OfferList from "./OfferList";

export default function SentOffersList() {
  const { t } = useTranslation("offers");
  return (
    <OfferList
      filters={{}}
      empty={{
        icon: Send,
        title: t("sent.none"),
        message: t("sent.noneHint"),
        action: { label: t("findTalent"), onPress: () => openScreen("/talent") },
      }}
    />
  );
}
