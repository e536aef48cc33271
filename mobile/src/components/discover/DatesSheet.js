import { addDays } from "@talent-booking/domain/time";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/useFormat";
import { rangeText, todayIn } from "../../utils/dayRanges";
import RangeCalendar from "../availability/RangeCalendar";
import { Button, Chip, ChipRow, Sheet } from "../ui";

const DAYS_AHEAD = [7, 30, 90];

export default function DatesSheet({ filters, onClose }) {
  const { t } = useTranslation("discover");
  const format = useFormat();
  const today = todayIn(format.deviceZone);
  const [range, setRange] = useState(
    filters.from && { firstDay: filters.from, lastDay: filters.to },
  );

  function apply(days) {
    filters.change({ from: days?.firstDay, to: days?.lastDay });
    onClose();
  }

  return (
    <Sheet
      title={t("dates.title")}
      subtitle={range ? rangeText(range, format) : t("dates.hint")}
      onClose={onClose}
      footer={
        <>
          <Button grow variant="outline" label={t("dates.any")} onPress={() => apply(null)} />
          <Button grow label={t("filters.show")} onPress={() => apply(range)} />
        </>
      }
    >
      <ChipRow scroll>
        {DAYS_AHEAD.map((count) => (
          <Chip
            key={count}
            label={t("dates.next", { count })}
            onPress={() => apply({ firstDay: today, lastDay: addDays(today, count) })}
          />
        ))}
      </ChipRow>
      <RangeCalendar today={today} range={range} onChange={setRange} />
    </Sheet>
  );
}
