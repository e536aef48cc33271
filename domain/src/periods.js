import { DateTime, IANAZone } from "luxon";
import { addDays, DAY } from "./time.js";

export const isTimeZone = (name) => IANAZone.isValidZone(name);

export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY;

/** The first and last date of `count` months that end with the month of `date`, moved by `shift` months. */
export function monthSpan(date, { count = 1, shift = 0 } = {}) {
  const last = DateTime.fromISO(date, { zone: "utc" }).startOf("month").plus({ months: shift });
  return {
    from: last.minus({ months: count - 1 }).toISODate(),
    to: last.endOf("month").toISODate(),
  };
}

/** The months ("2027-06") that two dates span, each with the instant at which its part begins, and the instant after the last day. */
export function monthsOf({ from, to, timeZone }) {
  const midnight = (date) => DateTime.fromISO(date, { zone: timeZone }).toJSDate();
  const indexOf = (date) => Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7)) - 1;
  const months = Array.from({ length: indexOf(to) - indexOf(from) + 1 }, (_, position) => {
    const index = indexOf(from) + position;
    const month = `${Math.floor(index / 12)}-${String((index % 12) + 1).padStart(2, "0")}`;
    return { month, startsAt: midnight(position === 0 ? from : `${month}-01`) };
  });
  return { months, endsAt: midnight(addDays(to, 1)) };
}
