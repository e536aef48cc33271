import { DateTime } from "luxon";

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
export const MAX_EVENT_DAYS = 31;

const WALL_CLOCK = "yyyy-MM-dd'T'HH:mm";

export const inZone = (instant, timeZone) =>
  DateTime.fromMillis(+new Date(instant), { zone: timeZone });

/** The date ("2027-06-12") and time ("22:00") that clocks at the venue show. */
export function toVenueTime(instant, timeZone) {
  const [date, time] = inZone(instant, timeZone).toFormat(WALL_CLOCK).split("T");
  return { date, time };
}

/** The moments at which venue clocks show this: none if a clock change skips it, two if it repeats. */
export function venueInstants(date, time, timeZone) {
  const wallClock = `${date}T${time}`;
  const guess = DateTime.fromISO(wallClock, { zone: timeZone });
  if (guess.toFormat(WALL_CLOCK) !== wallClock) return [];
  return guess
    .getPossibleOffsets()
    .map((moment) => moment.toJSDate())
    .sort((a, b) => a - b);
}

/**
 * Venue date and time as `{ value }` or `{ problem }`. A repeated time needs `occurrence`
 * (0 or 1); without it the problem carries both `choices`.
 */
export function fromVenueTime({ date, time, occurrence }, timeZone) {
  if (!date || !time) return { problem: "required" };
  const choices = venueInstants(date, time, timeZone);
  if (choices.length === 0) return { problem: "timeSkipped" };
  if (choices.length === 1) return { value: choices[0] };
  return choices[occurrence]
    ? { value: choices[occurrence] }
    : { problem: "timeRepeated", choices };
}

export const addDays = (date, days) =>
  DateTime.fromISO(date, { zone: "utc" }).plus({ days }).toISODate();

/** In a form, an end time that is not after the start time means the next day. */
export const impliedEndDate = (date, startTime, endTime) =>
  endTime > startTime ? date : addDays(date, 1);

/** The venue dates that an event takes up. A night that ends by 6 AM belongs to its evening. */
export function eventDays(startAt, endAt, timeZone) {
  const lastEvening = Math.max(+new Date(startAt), new Date(endAt) - 6 * HOUR - 1);
  return {
    firstDay: inZone(startAt, timeZone).toISODate(),
    lastDay: inZone(lastEvening, timeZone).toISODate(),
  };
}

/** When an undisputed booking completes by itself. A long event leaves a day after its end to object. */
export function completionTime(startAt, endAt) {
  const [start, end] = [+new Date(startAt), +new Date(endAt)];
  return new Date(end - start > DAY ? end + DAY : start + 48 * HOUR);
}
