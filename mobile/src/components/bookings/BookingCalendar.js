import { addDays, toVenueTime } from "@talent-booking/domain/time";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { toneOfStatus } from "../../constants/statusTones";
import { useBookings } from "../../hooks/useBookings";
import { useFormat } from "../../hooks/useFormat";
import { MonthCalendar, PagedList, SectionLabel, TextButton } from "../ui";
import BookingCard from "./BookingCard";
import NoBookings from "./NoBookings";

const daysOf = (month) =>
  Array.from({ length: 31 }, (_, index) => addDays(`${month}-01`, index)).filter((day) =>
    day.startsWith(month),
  );

export default function BookingCalendar({ filters }) {
  const { t } = useTranslation("bookings");
  const format = useFormat();
  const [month, setMonth] = useState(() =>
    toVenueTime(Date.now(), format.deviceZone).date.slice(0, 7),
  );
  const [selected, setSelected] = useState(null);
  const days = daysOf(month);
  const query = useBookings({ ...filters, from: days[0], to: days.at(-1), limit: 100 });

  // The dots need the whole month, however far the list has scrolled.
  useEffect(() => {
    if (!query.isError) query.loadMore();
  });

  const bookingsOn = (day) =>
    query.items.filter(({ firstDay, lastDay }) => firstDay <= day && day <= lastDay);
  const markOf = (bookings) => ({
    dots: bookings.map(({ status }) => toneOfStatus("booking", status)),
    label: bookings.length > 0 && t("list.count", { count: bookings.length }),
  });

  const header = (
    <>
      <MonthCalendar
        initialMonth={month}
        marks={Object.fromEntries(days.map((day) => [day, markOf(bookingsOn(day))]))}
        selected={selected}
        onSelect={(day) => setSelected(day === selected ? null : day)}
        onMonthChange={(next) => {
          setMonth(next);
          setSelected(null);
        }}
      />
      <SectionLabel
        label={selected ? format.date(selected) : format.month(month)}
        right={
          selected && (
            <TextButton inline label={t("list.wholeMonth")} onPress={() => setSelected(null)} />
          )
        }
      />
    </>
  );

  return (
    <PagedList
      query={query}
      items={selected ? bookingsOn(selected) : query.items}
      header={header}
      renderItem={(booking) => <BookingCard booking={booking} />}
      empty={<NoBookings compact reason="calendar" />}
    />
  );
}
