import { toVenueTime } from "@talent-booking/domain/time";

// A range of days is `{ firstDay, lastDay }`, both included, written "2027-06-12".

export const todayIn = (timeZone) => toVenueTime(Date.now(), timeZone).date;

export const includesDay = (range, day) => range.firstDay <= day && day <= range.lastDay;

export const shareDays = (a, b) => a.firstDay <= b.lastDay && b.firstDay <= a.lastDay;

/** A tap starts a range, a later day ends it, and the same day again clears it. */
export function rangeAfterTap(range, day) {
  const isOneDay = range && range.firstDay === range.lastDay;
  if (isOneDay && day === range.firstDay) return null;
  return { firstDay: isOneDay && day > range.firstDay ? range.firstDay : day, lastDay: day };
}

export const rangeText = ({ firstDay, lastDay }, format) =>
  [...new Set([firstDay, lastDay])].map(format.date).join(" – ");
