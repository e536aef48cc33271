import CalendarCheck from "lucide-react-native/icons/calendar-check";
import CalendarOff from "lucide-react-native/icons/calendar-off";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/useFormat";
import { openScreen } from "../../lib/navigation";
import { rangeText } from "../../utils/dayRanges";
import { AppText, Card, IconButton, LinkRow } from "../ui";

export const BUSY_TONES = { booked: "info", blocked: "waiting" };

export default function BusyDays({ blocked, booked, onFree }) {
  const { t } = useTranslation("availability");
  const format = useFormat();
  return (
    <>
      <Card label={t("blockedDays")}>
        {blocked.map(({ id, ...days }) => (
          <LinkRow
            key={id}
            icon={CalendarOff}
            tone={BUSY_TONES.blocked}
            title={rangeText(days, format)}
            right={
              <IconButton
                icon={X}
                label={t("freeRange", { days: rangeText(days, format) })}
                onPress={() => onFree(days)}
              />
            }
          />
        ))}
        <AppText variant="caption">{t(blocked.length > 0 ? "effect" : "noneBlocked")}</AppText>
      </Card>
      {booked.length > 0 ? (
        <Card label={t("confirmedBookings")}>
          {booked.map((booking) => (
            <LinkRow
              key={booking.id}
              icon={CalendarCheck}
              tone={BUSY_TONES.booked}
              title={booking.title}
              subtitle={rangeText(booking, format)}
              onPress={() => openScreen(`/booking/${booking.id}`)}
            />
          ))}
        </Card>
      ) : null}
    </>
  );
}
