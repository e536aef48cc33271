import { inZone, DAY } from "./time.js";

const formatters = new Map();

function format(instant, timeZone, locale, options) {
  const key = JSON.stringify([timeZone, locale, options]);
  if (!formatters.has(key)) {
    formatters.set(key, new Intl.DateTimeFormat(locale, { ...options, timeZone }));
  }
  // Engines differ in which space they put before "PM".
  return formatters.get(key).format(new Date(instant)).replace(/\s/g, " ");
}

const CLOCK = { hour: "numeric", minute: "2-digit" };
const WEEKDAY_DATE = { weekday: "short", month: "short", day: "numeric" };

/** "Sat, May 8", with the year when it is not the current one. */
export function dayText(instant, timeZone, locale = "en", now = Date.now()) {
  const isThisYear = inZone(instant, timeZone).year === inZone(now, timeZone).year;
  return format(instant, timeZone, locale, {
    ...WEEKDAY_DATE,
    ...(!isThisYear && { year: "numeric" }),
  });
}

/** "7:00 PM CDT" */
export const clockText = (instant, timeZone, locale = "en") =>
  format(instant, timeZone, locale, { ...CLOCK, timeZoneName: "short" });

/** "Sat, May 8, 7:00 PM CDT" */
export const momentText = (instant, timeZone, locale = "en", now = Date.now()) =>
  `${dayText(instant, timeZone, locale, now)}, ${clockText(instant, timeZone, locale)}`;

/** "Saturday, May 8, 2027, 7:00 PM CDT": for documents, which are read in any year. */
export const fullMomentText = (instant, timeZone, locale = "en") =>
  `${format(instant, timeZone, locale, { dateStyle: "full" })}, ${clockText(instant, timeZone, locale)}`;

/** "7:00–11:00 PM CDT". An event of a day or more names its last date. */
export function hoursText(startAt, endAt, timeZone, locale = "en") {
  const start = format(startAt, timeZone, locale, CLOCK);
  if (new Date(endAt) - new Date(startAt) >= DAY) {
    return `${start} – ${momentText(endAt, timeZone, locale)}`;
  }
  const end = clockText(endAt, timeZone, locale);
  const [time, period] = start.split(" ");
  const sameHalfOfDay =
    inZone(startAt, timeZone).toFormat("yyyy-ooo a") ===
    inZone(endAt, timeZone).toFormat("yyyy-ooo a");
  return `${sameHalfOfDay && period === end.split(" ")[1] ? time : start}–${end}`;
}
