import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { inZone } from "@talent-booking/domain/time";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Calendar from "react-native-calendars/src/calendar";
import { colors, space } from "../../constants/tokens";
import { useFormat } from "../../hooks/useFormat";
import AppText from "./AppText";
import CalendarDay from "./CalendarDay";
import Card from "./Card";
import IconButton from "./IconButton";
import Row from "./Row";

const NoHeader = () => null;

const shiftMonth = (month, months) =>
  inZone(`${month}-15T12:00Z`, "UTC").plus({ months }).toFormat("yyyy-MM");

/** `marks` maps a date to `{ dots: [tone], tone, label }`. Months are written "2027-06". */
export default function MonthCalendar({
  initialMonth,
  marks = {},
  selected,
  minDate,
  onSelect,
  onMonthChange,
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const [month, setMonth] = useState(
    initialMonth ?? inZone(Date.now(), format.deviceZone).toFormat("yyyy-MM"),
  );
  const firstDay = format.locale.endsWith("-US") ? 0 : 1;
  const weekdays = t("calendar.weekdays").split(" ");
  const markedDates = { ...marks };
  if (selected) markedDates[selected] = { ...marks[selected], selected: true };

  const turn = (months) => {
    setMonth(shiftMonth(month, months));
    onMonthChange?.(shiftMonth(month, months));
  };

  return (
    <Card gap={0} style={styles.card}>
      <Row spread>
        <IconButton icon={ChevronLeft} label={t("calendar.previous")} onPress={() => turn(-1)} />
        <AppText variant="strong" aria-live="polite">
          {format.month(month)}
        </AppText>
        <IconButton icon={ChevronRight} label={t("calendar.next")} onPress={() => turn(1)} />
      </Row>
      <Row gap={0} aria-hidden style={styles.weekdays}>
        {weekdays.map((_, index) => (
          <AppText key={index} variant="label" center style={styles.weekday}>
            {weekdays[(index + firstDay) % 7]}
          </AppText>
        ))}
      </Row>
      <Calendar
        key={month}
        initialDate={`${month}-01`}
        firstDay={firstDay}
        minDate={minDate}
        hideExtraDays
        customHeader={NoHeader}
        dayComponent={CalendarDay}
        markedDates={markedDates}
        onDayPress={({ dateString }) => onSelect(dateString)}
        theme={{ calendarBackground: colors.card, weekVerticalMargin: 0 }}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.sm, paddingBottom: space.md },
  weekdays: { paddingHorizontal: 5, paddingVertical: space.xs },
  weekday: { flex: 1 },
});
