import { and, eq, inArray, or, sql } from "drizzle-orm";
import { withLeaver } from "../accounts/leaverRows.js";
import { bids } from "../bids/tables.js";
import { threads } from "../chat/tables.js";
import { gigs } from "../gigs/tables.js";
import { talents } from "../talent/tables.js";

const isAmong = (value, column, where) =>
  inArray(value, sql`(select ${column}::text from ${column.table} where ${where})`);

/** Stored notices, in `table`, that may quote the names or words of someone who is leaving. */
export function quotesLeaver(table, leaver) {
  const { userId, talentIds } = leaver;
  const subjectId = sql`${table.subject} ->> 'id'`;
  return or(
    eq(table.actorUserId, userId),
    inArray(table.talentId, talentIds),
    inArray(subjectId, talentIds),
    isAmong(subjectId, threads.id, withLeaver(threads, leaver)),
    isAmong(subjectId, threads.subjectId, withLeaver(threads, leaver)),
    isAmong(subjectId, gigs.id, eq(gigs.organizerId, userId)),
    and(
      isAmong(subjectId, bids.gigId, inArray(bids.talentId, talentIds)),
      isAmong(sql`${table.values} ->> 'act'`, talents.stageName, inArray(talents.id, talentIds)),
    ),
  );
}
