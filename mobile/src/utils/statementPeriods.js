import { monthSpan } from "@talent-booking/domain/periods";

const wholeYear = (year) => ({ from: `${year}-01-01`, to: `${year}-12-31` });

/** The periods that a statement offers by name, the default first. */
export function namedPeriods(today) {
  const year = Number(today.slice(0, 4));
  return {
    twelveMonths: monthSpan(today, { count: 12 }),
    thisMonth: monthSpan(today),
    lastMonth: monthSpan(today, { shift: -1 }),
    thisYear: wholeYear(year),
    lastYear: wholeYear(year - 1),
  };
}
