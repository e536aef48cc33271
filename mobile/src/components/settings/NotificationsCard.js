import { NOTIFICATION_GROUPS } from "@talent-booking/domain/notificationGroups";
import { useTranslation } from "react-i18next";
import { space } from "../../constants/tokens";
import { useAccountChange } from "../../hooks/useAccountChange";
import { Card, SwitchRow } from "../ui";

const TALENT_SIDE_GROUPS = ["matches", "roster"];

export default function NotificationsCard() {
  const { t } = useTranslation("settings");
  const [{ role, mutedGroups }, change] = useAccountChange();
  const groups = NOTIFICATION_GROUPS.filter(
    (group) => role !== "organizer" || !TALENT_SIDE_GROUPS.includes(group),
  );

  function turn(group, isOn) {
    const others = mutedGroups.filter((muted) => muted !== group);
    change({ mutedGroups: isOn ? others : [...others, group] });
  }

  return (
    <Card label={t("common:places.notifications")} gap={space.sm}>
      {groups.map((group) => (
        <SwitchRow
          key={group}
          label={t(`groups.${group}.title`)}
          hint={t(`groups.${group}.detail`)}
          value={!mutedGroups.includes(group)}
          onChange={(isOn) => turn(group, isOn)}
        />
      ))}
    </Card>
  );
}
