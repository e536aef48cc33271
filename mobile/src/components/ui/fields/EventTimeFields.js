import { impliedEndDate } from "@talent-booking/domain/time";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../../hooks/useFormat";
import { useVenueTime } from "../../../hooks/useVenueTime";
import Row from "../Row";
import Checkbox from "./Checkbox";
import ClockInput from "./ClockInput";
import FieldFrame from "./FieldFrame";
import RepeatedTimeChoice from "./RepeatedTimeChoice";

const sameNightEnd = ({ date, time }, endTime) =>
  date && time && endTime ? impliedEndDate(date, time, endTime) : date;

/** An event's start and end, as ISO instants. An end before the start means the next day. */
export default function EventTimeFields({ startName = "startAt", endName = "endAt", timeZone }) {
  const { t } = useTranslation();
  const format = useFormat();
  const start = useVenueTime(startName, timeZone);
  const end = useVenueTime(endName, timeZone);
  const [wantsLastDay, setWantsLastDay] = useState(false);
  const isLong =
    wantsLastDay ||
    Boolean(end.typed.date && end.typed.date !== sameNightEnd(start.typed, end.typed.time));

  function enterEnd(time, from = start.typed, keepsDate = isLong) {
    end.enter({ date: keepsDate ? end.typed.date : sameNightEnd(from, time), time });
  }

  function enterStart(change) {
    const next = { date: start.typed.date, time: start.typed.time, ...change };
    start.enter(next);
    if (!isLong) enterEnd(end.typed.time, next);
  }

  function setLong(long) {
    setWantsLastDay(long);
    if (!long) enterEnd(end.typed.time, start.typed, false);
  }

  const input = (key, mode, value, onChange, error) => (
    <FieldFrame label={t(`fields.${key}`)} error={error} grow={mode === "time"}>
      <ClockInput
        {...{ mode, value, onChange }}
        label={t(`fields.${key}`)}
        invalid={Boolean(error)}
      />
    </FieldFrame>
  );
  const [startAt, endAt] = [start.moment, end.moment];
  const summary =
    endAt > startAt &&
    `${format.day(startAt, start.zone)} · ${format.hours(startAt, endAt, start.zone)}`;
  const dateError = !start.typed.date && start.error;
  const timeError = !(dateError && start.typed.time) && start.error;

  return (
    <>
      {input("date", "date", start.typed.date, (date) => enterStart({ date }), dateError)}
      <FieldFrame hint={summary || t("fields.venueTime")}>
        <Row wrap align="flex-start">
          {input("startTime", "time", start.typed.time, (time) => enterStart({ time }), timeError)}
          {input("endTime", "time", end.typed.time, (time) => enterEnd(time), end.error)}
        </Row>
      </FieldFrame>
      <RepeatedTimeChoice venueTime={start} />
      <RepeatedTimeChoice venueTime={end} />
      <Checkbox label={t("fields.severalDays")} value={isLong} onChange={setLong} />
      {isLong
        ? input("lastDay", "date", end.typed.date, (date) =>
            end.enter({ date, time: end.typed.time }),
          )
        : null}
    </>
  );
}
