import CalendarDays from "lucide-react-native/icons/calendar-days";
import Clock from "lucide-react-native/icons/clock";

/** An event's day and hours in venue time, as items for `Facts`. */
export const eventFacts = (format, { startAt, endAt, timeZone }) => [
  { icon: CalendarDays, text: format.day(startAt, timeZone) },
  { icon: Clock, text: format.hours(startAt, endAt, timeZone) },
];
