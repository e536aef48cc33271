import { findClashes } from "@talent-booking/domain/clashes";
import { SECURED_STATUSES } from "@talent-booking/domain/states/booking";
import { addDays } from "@talent-booking/domain/time";
import { and, eq, sql } from "drizzle-orm";
import { unionAll } from "drizzle-orm/pg-core";
import { sharesDays } from "../availability/labels.js";
import { blockedDays } from "../availability/tables.js";
import { bidIsPending } from "../bids/conditions.js";
import { bids } from "../bids/tables.js";
import { bookings } from "../bookings/tables.js";
import { holdsSlot } from "../gigs/slots.js";
import { gigs } from "../gigs/tables.js";
import { offerIsLive } from "../offers/conditions.js";
import { offers } from "../offers/tables.js";
import { statement } from "../platform/statements.js";
import { isActInScope } from "../talent/scope.js";
import { talents } from "../talent/tables.js";

const MAX_ENTRIES = 5000;

const NOTHING = sql`null`;

/** The same columns for each source. `record` belongs to the act; `event` says where and when. */
const columnsOf = (source, record, event, startAt) => ({
  id: record.id,
  source: sql`${sql.raw(`'${source}'`)}`,
  subjectId: event.id,
  talentId: record.talentId,
  stageName: talents.stageName,
  status: record.status ?? NOTHING,
  title: event.title ?? NOTHING,
  venueName: event.venueName ?? NOTHING,
  city: event.city ?? NOTHING,
  timeZone: event.timeZone ?? NOTHING,
  firstDay: event.firstDay,
  lastDay: event.lastDay,
  startAt: startAt ?? NOTHING,
  endAt: event.endAt ?? NOTHING,
});

const readEntries = statement((ctx, { talentId, from, to }) => {
  function entriesOf(source, { record, event = record, startAt, where }) {
    const query = ctx.db
      .select(columnsOf(source, record, event, startAt))
      .from(record)
      .innerJoin(talents, eq(talents.id, record.talentId));
    return (event === record ? query : query.innerJoin(event, eq(event.id, record.gigId))).where(
      and(
        isActInScope(ctx, record.talentId, talentId),
        sharesDays(event, { firstDay: from, lastDay: to }),
        where,
      ),
    );
  }
  return (
    unionAll(
      entriesOf("booking", {
        record: bookings,
        startAt: bookings.performanceAt,
        where: holdsSlot,
      }),
      entriesOf("offer", {
        record: offers,
        startAt: offers.eventDate,
        where: offerIsLive(ctx),
      }),
      entriesOf("bid", {
        record: bids,
        event: gigs,
        startAt: gigs.startAt,
        where: sql`${bidIsPending} and ${gigs.startAt} > ${ctx.clock.now()}`,
      }),
      entriesOf("block", { record: blockedDays }),
    )
      // The first column breaks ties; two are called id.
      .orderBy(sql`first_day, performance_at nulls first, stage_name, 1`)
      .limit(MAX_ENTRIES + 1)
  );
});

function kindOf({ source, status }) {
  if (source === "block") return "blocked";
  return source === "booking" && SECURED_STATUSES.includes(status) ? "confirmed" : "pending";
}

/** What takes up the user's acts between two venue dates, soonest first. */
export async function listEntries(ctx, { talentId, from, to }) {
  // A day's margin, since a night that runs late can clash with the morning after.
  const rows = await readEntries(ctx, {
    talentId,
    from: addDays(from, -1),
    to: addDays(to, 1),
  });
  const clashing = findClashes(rows);
  return {
    items: rows
      .slice(0, MAX_ENTRIES)
      .filter(({ firstDay, lastDay }) => lastDay >= from && firstDay <= to)
      .map((row) => ({ ...row, kind: kindOf(row), clash: clashing.has(row) })),
    nextCursor: null,
    truncated: rows.length > MAX_ENTRIES,
  };
}
