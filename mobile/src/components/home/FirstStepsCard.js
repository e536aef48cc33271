import CreditCard from "lucide-react-native/icons/credit-card";
import Landmark from "lucide-react-native/icons/landmark";
import Megaphone from "lucide-react-native/icons/megaphone";
import Sparkles from "lucide-react-native/icons/sparkles";
import UserPlus from "lucide-react-native/icons/user-plus";
import { useTranslation } from "react-i18next";
import { useUser } from "../../hooks/useUser";
import { openScreen } from "../../lib/navigation";
import { Card, LinkRow, StatusPill } from "../ui";

const ICONS = {
  firstGig: Megaphone,
  card: CreditCard,
  firstAct: UserPlus,
  publish: Sparkles,
  account: Landmark,
  agencyAccount: Landmark,
};

export default function FirstStepsCard({ steps }) {
  const { t } = useTranslation("home");
  const { role } = useUser();
  return (
    <Card label={t("getStarted")}>
      {steps.map(({ name, path, act }) => (
        <LinkRow
          key={name}
          icon={ICONS[name]}
          title={t(`steps.${name}.title`, { context: role, act: act?.stageName })}
          subtitle={t(`steps.${name}.why`)}
          right={name === "publish" ? <StatusPill kind="profile" status="unpublished" /> : null}
          onPress={() => openScreen(path)}
        />
      ))}
    </Card>
  );
}
