import Bell from "lucide-react-native/icons/bell";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import Gavel from "lucide-react-native/icons/gavel";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import Megaphone from "lucide-react-native/icons/megaphone";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Send from "lucide-react-native/icons/send";
import Users from "lucide-react-native/icons/users";
import Wallet from "lucide-react-native/icons/wallet";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { colors, radii, space } from "../../constants/tokens";
import { useFormat } from "../../hooks/useFormat";
import { AppText, Card, Column, IconSquare } from "../ui";

const LOOKS = {
  bids: { icon: Gavel, tone: "done" },
  matches: { icon: Megaphone, tone: "done" },
  offers: { icon: Send, tone: "waiting" },
  bookings: { icon: CalendarCheck, tone: "info" },
  payments: { icon: Wallet, tone: "violet" },
  chat: { icon: MessageCircle, tone: "info" },
  roster: { icon: Users, tone: "violet" },
  support: { icon: LifeBuoy, tone: "info" },
};

export default function NotificationCard({ notification, onPress }) {
  const { t } = useTranslation("notifications");
  const format = useFormat();
  const { kind, title, body, createdAt, readAt } = notification;
  const { icon = Bell, tone } = LOOKS[kind.split(".")[0]] ?? {};
  return (
    <Card testID="notification" style={styles.card} onPress={onPress}>
      <IconSquare icon={icon} tone={readAt ? "over" : tone} />
      <Column gap={2} grow>
        <AppText variant="value" color={readAt ? "body" : "title"}>
          {title}
        </AppText>
        <AppText variant="fact">{body}</AppText>
        <AppText variant="caption">{format.ago(createdAt)}</AppText>
      </Column>
      {readAt ? null : <View role="img" aria-label={t("new")} style={styles.dot} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", padding: 14, borderRadius: radii.tile },
  dot: {
    width: 10,
    height: 10,
    marginTop: space.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
});
