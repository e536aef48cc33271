import { addDays } from "@talent-booking/domain/time";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { includesDay, rangeAfterTap } from "../../utils/dayRanges";
import { MonthCalendar } from "../ui";

const daysFrom = (month) => Array.from({ length: 31 }, (_, day) => addDays(`${month}-01`, day));

/** Picks a day or a run of days, from `today` on. `markOf(day)` gives a day's own `{ tone, label }`. */
export default function RangeCalendar({ today, range, onChange, markOf }) {
  const { t } = useTranslation("availability");
  const [month, setMonth] = useState((range?.firstDay ?? today).slice(0, 7));
  const markFor = (day) =>
    range && includesDay(range, day) ? { selected: true, label: t("selected") } : markOf?.(day);
  return (
    <MonthCalendar
      initialMonth={month}
      minDate={today}
      marks={Object.fromEntries(daysFrom(month).map((day) => [day, markFor(day) ?? {}]))}
      onMonthChange={setMonth}
      onSelect={(day) => onChange(rangeAfterTap(range, day))}
    />
  );
}
