const sharesDays = (a, b) => a.firstDay <= b.lastDay && b.firstDay <= a.lastDay;

const sharesTime = (a, b) => a.startAt < b.endAt && b.startAt < a.endAt;

const isBlock = ({ source }) => source === "block";

function clashes(a, b) {
  if (isBlock(a) || isBlock(b)) return isBlock(a) !== isBlock(b) && sharesDays(a, b);
  // Acts bid for several gigs on one night and take the first that answers.
  return [a.source, b.source].includes("booking") && sharesTime(a, b);
}

/**
 * The calendar entries that an act cannot honour together with another of its own: a booking
 * and anything at the same time, or a blocked day and anything on it.
 */
export function findClashes(entries) {
  const earlierByAct = new Map();
  const clashing = new Set();
  for (const entry of entries) {
    const earlier = earlierByAct.get(entry.talentId) ?? [];
    for (const other of earlier) if (clashes(entry, other)) clashing.add(entry).add(other);
    earlier.push(entry);
    earlierByAct.set(entry.talentId, earlier);
  }
  return clashing;
}
