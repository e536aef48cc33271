import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import Check from "lucide-react-native/icons/check";
import Hourglass from "lucide-react-native/icons/hourglass";
import Send from "lucide-react-native/icons/send";
import TimerOff from "lucide-react-native/icons/timer-off";
import Undo2 from "lucide-react-native/icons/undo-2";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { colors, radii, space } from "../../constants/tokens";
import { useFormat } from "../../hooks/useFormat";
import { useUser } from "../../hooks/useUser";
import { AppText, Card, Column, LinkRow } from "../ui";

const MARKS = {
  sent: { icon: Send, tone: "info" },
  countered: { icon: ArrowLeftRight, tone: "violet" },
  accepted: { icon: Check, tone: "done" },
  declined: { icon: X, tone: "over" },
  withdrawn: { icon: Undo2, tone: "over" },
  expired: { icon: TimerOff, tone: "over" },
};

export default function OfferHistoryCard({ offer }) {
  const { t } = useTranslation("offers");
  const format = useFormat();
  const user = useUser();

  function authorOf({ userId, side, name }) {
    if (side === "system") return null;
    if (userId === user.id) return t("history.byYou");
    const act = offer.talent.stageName;
    return side === "organizer" || name === act ? name : t("history.forAct", { name, act });
  }

  return (
    <Card label={t("history.label")} gap={space.sm}>
      {offer.history.map((step) => (
        <Column key={step.status} gap={space.xs}>
          <LinkRow
            {...MARKS[step.status]}
            title={t(`history.${step.status}`, {
              amount: format.money(step.amount, offer.currency),
            })}
            subtitle={[format.ago(step.at), authorOf(step)].filter(Boolean).join(" · ")}
          />
          {step.note ? <AppText style={styles.note}>{step.note}</AppText> : null}
        </Column>
      ))}
      {offer.turn ? (
        <LinkRow
          icon={Hourglass}
          tone="over"
          title={t("history.expires")}
          subtitle={format.moment(offer.expiresAt, offer.timeZone)}
        />
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  note: {
    marginLeft: 48,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.square,
    backgroundColor: colors.divider,
  },
});
