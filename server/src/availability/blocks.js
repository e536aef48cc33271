import { SECURED_STATUSES } from "@talent-booking/domain/states/booking";
import { addDays, toVenueTime } from "@talent-booking/domain/time";
import { and, eq, gte, lte } from "drizzle-orm";
import { bookings } from "../bookings/tables.js";
import { announce } from "../notifications/notify.js";
import { isOneOf } from "../platform/columns.js";
import { transact } from "../platform/context.js";
import { conflict } from "../platform/errors.js";
import { insertInto, statement } from "../platform/statements.js";
import { recordChange } from "../roster/activity.js";
import { requireAct } from "../talent/authority.js";
import { blockedDays } from "./tables.js";

const MAX_RANGES = 500;

/** Yesterday in UTC is still today at some venues. */
const earliestToday = (ctx) => addDays(toVenueTime(ctx.clock.now(), "UTC").date, -1);

const comingRanges = (table, columns, condition) =>
  statement(({ db }, { talentId, today }) =>
    db
      .select({ id: table.id, firstDay: table.firstDay, lastDay: table.lastDay, ...columns })
      .from(table)
      .where(and(eq(table.talentId, talentId), gte(table.lastDay, today), condition))
      .orderBy(table.firstDay)
      .limit(MAX_RANGES + 1),
  );

const comingBlocks = comingRanges(blockedDays);
const comingBookings = comingRanges(
  bookings,
  { title: bookings.title },
  isOneOf(bookings.status, SECURED_STATUSES),
);

const takeRangesWithin = statement(({ db }, { talentId, firstDay, lastDay }) =>
  db
    .delete(blockedDays)
    .where(
      and(
        eq(blockedDays.talentId, talentId),
        gte(blockedDays.lastDay, firstDay),
        lte(blockedDays.firstDay, lastDay),
      ),
    )
    .returning(),
);

const insertRange = insertInto(blockedDays);

export async function getAvailability(ctx, talentId) {
  await requireAct(ctx, talentId);
  const values = { talentId, today: earliestToday(ctx) };
  const [blocked, booked] = await Promise.all([
    comingBlocks(ctx, values),
    comingBookings(ctx, values),
  ]);
  return { talentId, blocked, booked };
}

function merged(ranges) {
  const days = ranges.flatMap(({ firstDay, lastDay }) => [firstDay, lastDay]).sort();
  return { firstDay: days[0], lastDay: days.at(-1) };
}

/** What is left of `range` on either side of `gap`. */
const around = (gap) => (range) =>
  [
    { firstDay: range.firstDay, lastDay: addDays(gap.firstDay, -1) },
    { firstDay: addDays(gap.lastDay, 1), lastDay: range.lastDay },
  ].filter(({ firstDay, lastDay }) => firstDay <= lastDay);

/** Blocks or frees a run of days. Stored ranges never overlap or touch: they are joined and cut to fit. */
export function setAvailability(ctx, talentId, { blocked, ...days }) {
  return transact(ctx, async (ctx) => {
    await requireAct(ctx, talentId, { lock: true });
    const touched = await takeRangesWithin(ctx, {
      talentId,
      firstDay: addDays(days.firstDay, -1),
      lastDay: addDays(days.lastDay, 1),
    });
    const ranges = blocked ? [merged([days, ...touched])] : touched.flatMap(around(days));
    for (const range of ranges) await insertRange(ctx, { ...range, talentId });
    if ((await comingBlocks(ctx, { talentId, today: earliestToday(ctx) })).length > MAX_RANGES)
      throw conflict("too_many_blocked_ranges", { max: MAX_RANGES });
    await recordChange(ctx, talentId, "availability");
    await announce(ctx, { talentId });
  });
}
