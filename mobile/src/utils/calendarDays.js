import { addDays } from "@talent-booking/domain/time";

/** The period's entries by date, in order. An entry is under every day that it takes up. */
export function groupByDay(entries, { from, to }) {
  const byDay = new Map();
  for (const entry of entries) {
    const last = entry.lastDay < to ? entry.lastDay : to;
    for (
      let day = entry.firstDay > from ? entry.firstDay : from;
      day <= last;
      day = addDays(day, 1)
    ) {
      if (!byDay.has(day)) byDay.set(day, []);
      byDay.get(day).push(entry);
    }
  }
  return new Map([...byDay].sort(([a], [b]) => (a < b ? -1 : 1)));
}

/** List rows: a heading for each day, then its entries. A long entry is listed once. */
export function agendaRows(days) {
  const listed = new Set();
  return [...days].flatMap(([day, entries]) => {
    const fresh = entries.filter(({ id }) => !listed.has(id));
    for (const { id } of fresh) listed.add(id);
    const rows = fresh.map((entry) => ({ id: entry.id, entry }));
    return rows.length > 0 ? [{ id: day, day }, ...rows] : [];
  });
}
