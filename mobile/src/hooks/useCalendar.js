import { monthSpan } from "@talent-booking/domain/periods";
import { addDays } from "@talent-booking/domain/time";
import { useMemo, useState } from "react";
import { calendarApi } from "../services/calendarApi";
import { agendaRows, groupByDay } from "../utils/calendarDays";
import { useRecord } from "./useRecord";
import { useToday } from "./useToday";

const AGENDA_DAYS = 365;

/** What the calendar shows: a month, one of its days, or the coming year as an agenda. */
export function useCalendar(talentId) {
  const today = useToday();
  const [view, setView] = useState("month");
  const [month, setMonth] = useState(today.slice(0, 7));
  const [chosenDay, setChosenDay] = useState(null);
  const [wantsClashes, setWantsClashes] = useState(false);
  const { from, to } =
    view === "month" ? monthSpan(`${month}-01`) : { from: today, to: addDays(today, AGENDA_DAYS) };
  const query = useRecord(["calendar", talentId, from, to], () =>
    calendarApi.entries({ talentId, from, to }),
  );

  const entries = query.data?.items;
  const clashCount = entries?.filter(({ clash }) => clash).length ?? 0;
  const onlyClashes = wantsClashes && clashCount > 0;
  const day = view === "month" && chosenDay?.startsWith(month) ? chosenDay : null;
  const days = useMemo(
    () => groupByDay(entries?.filter(({ clash }) => clash || !onlyClashes) ?? [], { from, to }),
    [entries, onlyClashes, from, to],
  );

  return {
    query,
    view,
    setView,
    month,
    setMonth,
    day,
    toggleDay: (date) => setChosenDay(date === day ? null : date),
    days,
    rows: agendaRows(day ? [[day, days.get(day) ?? []]] : days),
    clashCount,
    onlyClashes,
    toggleClashes() {
      setChosenDay(null);
      setWantsClashes(!onlyClashes);
    },
  };
}
