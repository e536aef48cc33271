import { completionTime } from "@talent-booking/domain/time";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleX from "lucide-react-native/icons/circle-x";
import Clock from "lucide-react-native/icons/clock";
import CreditCard from "lucide-react-native/icons/credit-card";
import FileText from "lucide-react-native/icons/file-text";
import Hourglass from "lucide-react-native/icons/hourglass";
import ShieldAlert from "lucide-react-native/icons/shield-alert";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Signature from "lucide-react-native/icons/signature";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/useFormat";
import { useUser } from "../../hooks/useUser";
import { otherPartyOf, situationOf } from "../../utils/bookingSituation";
import { Banner } from "../ui";

const WAITING = { tone: "waiting", icon: Clock };

const LOOKS = {
  send: { tone: "info", icon: FileText },
  sign: { tone: "info", icon: Signature },
  pay: { tone: "info", icon: CreditCard },
  "confirm-performed": { tone: "info", icon: CircleCheck },
  charging: { tone: "info", icon: Hourglass },
  confirmed: { tone: "done", icon: ShieldCheck },
  performed: { tone: "done", icon: CircleCheck },
  paid_out: { tone: "done", icon: CircleCheck },
  disputed: { tone: "failed", icon: ShieldAlert },
  cancelled: { tone: "over", icon: CircleX },
};

export default function TurnBanner({ booking }) {
  const { t } = useTranslation("bookings");
  const format = useFormat();
  const user = useUser();
  const situation = situationOf(booking);
  const values = {
    context: user.role,
    other: otherPartyOf(booking, user),
    organizer: booking.organizer.name,
    act: booking.talent.stageName,
    version: booking.contractVersion,
    fee: format.money(booking.fee, booking.currency),
    completion: format.moment(
      completionTime(booking.performanceAt, booking.endAt),
      booking.timeZone,
    ),
  };
  return (
    <Banner
      aria-live="polite"
      {...(LOOKS[situation] ?? WAITING)}
      title={t(`situations.${situation}.title`, values)}
      message={t(`situations.${situation}.message`, values)}
    />
  );
}
