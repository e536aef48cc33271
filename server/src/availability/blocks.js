import { SECURED_STATUSES } from "@talent-booking/domain/states/booking";
import { addDays, toVenueTime } from "@talent-booking/domain/time";
import { and, eq, gte, inArray, lte } from "drizzle-orm";
import { bookings } from "../bookings/tables.js";
import { announce } from "../notifications/notify.js";
import { transact } from "../platform/context.js";
import { conflict } from "../platform/errors.js";
import { recordChange } from "../roster/activity.js";
import { requireAct } from "../talent/authority.js";
import { blockedDays } from "./tables.js";

const MAX_RANGES = 500;

/** From yesterday in UTC, which is still today at some venues. */
const notOver = (ctx, table, talentId) =>
  and(
    eq(table.talentId, talentId),
    gte(table.lastDay, addDays(toVenueTime(ctx.clock.now(), "UTC").date, -1)),
  );

export async function getAvailability(ctx, talentId) {
  await requireAct(ctx, talentId);
  const daysIn = (table, columns, condition) =>
    ctx.db
      .select({ id: table.id, firstDay: table.firstDay, lastDay: table.lastDay, ...columns })
      .from(table)
      .where(and(notOver(ctx, table, talentId), condition))
      .orderBy(table.firstDay)
      .limit(MAX_RANGES);
  const [blocked, booked] = await Promise.all([
    daysIn(blockedDays),
    daysIn(bookings, { title: bookings.title }, inArray(bookings.status, SECURED_STATUSES)),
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
    const touched = await ctx.db
      .delete(blockedDays)
      .where(
        and(
          eq(blockedDays.talentId, talentId),
          gte(blockedDays.lastDay, addDays(days.firstDay, -1)),
          lte(blockedDays.firstDay, addDays(days.lastDay, 1)),
        ),
      )
      .returning();
    const ranges = blocked ? [merged([days, ...touched])] : touched.flatMap(around(days));
    if (ranges.length > 0)
      await ctx.db.insert(blockedDays).values(ranges.map((range) => ({ ...range, talentId })));
    if ((await ctx.db.$count(blockedDays, notOver(ctx, blockedDays, talentId))) > MAX_RANGES)
      throw conflict("too_many_blocked_ranges", { max: MAX_RANGES });
    await recordChange(ctx, talentId, "availability");
    await announce(ctx, { talentId });
  });
}
