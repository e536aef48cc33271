import Inbox from "lucide-react-native/icons/inbox";
import { useTranslation } from "react-i18next";
import { useActingFor } from "../../hooks/useActingFor";
import { openScreen } from "../../lib/navigation";
import OfferList from "../offers/OfferList";

function nextStepFor(act) {
  if (!act) return { step: "roster", path: "/roster" };
  return { step: act.published ? "improve" : "publish", path: `/act/${act.id}` };
}

export default function ReceivedOffersList() {
  const { t } = useTranslation("inbox");
  const { talentId, act } = useActingFor();
  const { step, path } = nextStepFor(act);
  return (
    <OfferList
      filters={{ talentId, countered: false }}
      empty={{
        icon: Inbox,
        title: t("noOffers"),
        message: t(`${step}.hint`),
        action: { label: t(`${step}.action`), onPress: () => openScreen(path) },
      }}
    />
  );
}
