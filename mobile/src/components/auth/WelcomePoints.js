import Radar from "lucide-react-native/icons/radar";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Signature from "lucide-react-native/icons/signature";
import { useTranslation } from "react-i18next";
import { space } from "../../constants/tokens";
import { Card, LinkRow } from "../ui";

const POINTS = [
  { name: "match", icon: Radar, tone: "done" },
  { name: "sign", icon: Signature, tone: "info" },
  { name: "pay", icon: ShieldCheck, tone: "violet" },
];

export default function WelcomePoints() {
  const { t } = useTranslation("auth");
  return (
    <Card gap={space.lg}>
      {POINTS.map(({ name, ...look }) => (
        <LinkRow
          key={name}
          title={t(`points.${name}.title`)}
          subtitle={t(`points.${name}.detail`)}
          {...look}
        />
      ))}
    </Card>
  );
}
