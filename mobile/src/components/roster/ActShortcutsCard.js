import CalendarCheck from "lucide-react-native/icons/calendar-check";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import CalendarOff from "lucide-react-native/icons/calendar-off";
import ChartColumn from "lucide-react-native/icons/chart-column";
import CircleUserRound from "lucide-react-native/icons/circle-user-round";
import Inbox from "lucide-react-native/icons/inbox";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { space } from "../../constants/tokens";
import { isTextLarge } from "../../lib/largeText";
import { openScreen } from "../../lib/navigation";
import { AppText, Card, IconSquare, Row, Touchable } from "../ui";

const SHORTCUTS = [
  { name: "profile", icon: CircleUserRound, tone: "violet", path: (id) => `/act/${id}` },
  { name: "inbox", icon: Inbox, tone: "waiting", tab: "/inbox" },
  { name: "bookings", icon: CalendarCheck, tone: "done", tab: "/bookings" },
  { name: "calendar", icon: CalendarDays, tone: "info", path: (id) => `/calendar?talentId=${id}` },
  {
    name: "availability",
    icon: CalendarOff,
    tone: "over",
    path: (id) => `/act/${id}/availability`,
  },
  {
    name: "statement",
    icon: ChartColumn,
    tone: "violet",
    path: (id) => `/statements?talentId=${id}`,
  },
];

/** A tab shows the act that the switcher names, so `onOpenTab` chooses this one first. */
export default function ActShortcutsCard({ talentId, onOpenTab }) {
  const { t } = useTranslation("roster");
  return (
    <Card style={styles.card}>
      <Row wrap gap={0} align="flex-start">
        {SHORTCUTS.map(({ name, icon, tone, path, tab }) => (
          <Touchable
            key={name}
            onPress={() => (tab ? onOpenTab(tab) : openScreen(path(talentId)))}
            style={styles.shortcut}
          >
            <IconSquare icon={icon} tone={tone} size={40} />
            <AppText variant="fact" color="title" center>
              {t(`act.shortcuts.${name}`)}
            </AppText>
          </Touchable>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.sm },
  shortcut: {
    width: isTextLarge ? "50%" : "33%",
    flexGrow: 1,
    alignItems: "center",
    gap: 6,
    paddingVertical: 10,
  },
});
