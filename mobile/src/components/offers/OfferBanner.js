import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleSlash from "lucide-react-native/icons/circle-slash";
import Clock from "lucide-react-native/icons/clock";
import Hourglass from "lucide-react-native/icons/hourglass";
import { useTranslation } from "react-i18next";
import { useTimeLeft } from "../../hooks/useTimeLeft";
import { isMyTurn, situationOf } from "../../utils/offerSituation";
import { Banner } from "../ui";

function lookOf(offer) {
  if (isMyTurn(offer)) return { tone: "waiting", icon: Clock };
  if (offer.turn) return { tone: "over", icon: Hourglass };
  return offer.bookingId
    ? { tone: "done", icon: CircleCheck }
    : { tone: "over", icon: CircleSlash };
}

export default function OfferBanner({ offer }) {
  const { t } = useTranslation("offers");
  const { span } = useTimeLeft(offer.expiresAt);
  const wording = { span, act: offer.talent.stageName, organizer: offer.organizer.name };
  const word = (part) => t(`situations.${situationOf(offer)}.${part}`, wording);
  return <Banner {...lookOf(offer)} title={word("title")} message={word("message")} />;
}
