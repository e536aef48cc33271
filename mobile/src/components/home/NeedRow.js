import { DAY } from "@talent-booking/domain/time";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CreditCard from "lucide-react-native/icons/credit-card";
import FileText from "lucide-react-native/icons/file-text";
import Gavel from "lucide-react-native/icons/gavel";
import Landmark from "lucide-react-native/icons/landmark";
import Percent from "lucide-react-native/icons/percent";
import Send from "lucide-react-native/icons/send";
import Signature from "lucide-react-native/icons/signature";
import Wallet from "lucide-react-native/icons/wallet";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/useFormat";
import { useUser } from "../../hooks/useUser";
import { openScreen } from "../../lib/navigation";
import { pathOfNeed } from "../../utils/pathOfNeed";
import { shortName } from "../../utils/shortName";
import { LinkRow, Tag } from "../ui";

const LOOKS = {
  offer: [Send, "waiting"],
  counter: [Send, "waiting"],
  send: [FileText, "info"],
  sign: [Signature, "info"],
  pay: [CreditCard, "info"],
  confirm: [CircleCheck, "done"],
  bids: [Gavel, "violet"],
  payout_failed: [Wallet, "failed"],
  payout_waiting: [Wallet, "waiting"],
  commission_failed: [Wallet, "failed"],
  commission_waiting: [Wallet, "waiting"],
  account: [Landmark, "waiting"],
  rate: [Percent, "waiting"],
  left_pending: [Gavel, "waiting"],
};

const SOON = 3 * DAY;

export default function NeedRow({ need }) {
  const { t } = useTranslation("home");
  const format = useFormat();
  const namesAct = useUser().role !== "talent";
  const [icon, tone] = LOOKS[need.kind];
  const say = (part, defaultValue) =>
    t(`needs.${need.kind}.${part}`, {
      ...need,
      defaultValue,
      amount: need.currency && format.money(need.amount, need.currency),
      percent: need.commissionPct && format.percent(need.commissionPct),
    });
  const countsDown =
    need.subject.type === "offer" || (need.dueAt && new Date(need.dueAt) - Date.now() < SOON);
  return (
    <LinkRow
      testID="need"
      lines={3}
      icon={icon}
      tone={tone}
      title={say("title")}
      subtitle={[namesAct && need.stageName && shortName(need.stageName), say("about", "{{title}}")]
        .filter(Boolean)
        .join(" · ")}
      right={
        countsDown ? (
          <Tag tone="waiting" label={format.timeLeft(need.dueAt)} />
        ) : (
          <Tag tone={tone} label={say("tag")} />
        )
      }
      onPress={() => openScreen(pathOfNeed(need))}
    />
  );
}
