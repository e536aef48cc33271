import { eq, inArray, or, sql } from "drizzle-orm";
import { withLeaver } from "../accounts/leaverRows.js";
import { threads } from "../chat/tables.js";
import { gigs } from "../gigs/tables.js";
import { talents } from "../talent/tables.js";
import { notifications } from "./tables.js";

const subjectId = sql`${notifications.subject} ->> 'id'`;

export default {
  /** Other people's notifications go too, where they quote the leaver's names or words. */
  erase(ctx, leaver) {
    const { userId, talentIds } = leaver;
    const textsOf = (column, table, where) =>
      sql`(select ${column}::text from ${table} where ${where})`;
    const theirThreads = withLeaver(threads, leaver);
    return ctx.db
      .delete(notifications)
      .where(
        or(
          eq(notifications.userId, userId),
          eq(notifications.actorUserId, userId),
          inArray(notifications.talentId, talentIds),
          inArray(subjectId, textsOf(threads.id, threads, theirThreads)),
          inArray(subjectId, textsOf(threads.subjectId, threads, theirThreads)),
          inArray(subjectId, textsOf(gigs.id, gigs, eq(gigs.organizerId, userId))),
          inArray(
            sql`${notifications.values} ->> 'act'`,
            textsOf(talents.stageName, talents, inArray(talents.id, talentIds)),
          ),
        ),
      );
  },
};
