import { and, eq, isNull, or } from "drizzle-orm";
import { newestFirst, pageOf } from "../platform/paging.js";
import { mayActFor } from "../talent/authority.js";
import { notifications } from "./tables.js";
import { presentNotification } from "./wording.js";

/** A representative who loses an act loses what they were told about it, too. */
const readableBy = (user) =>
  and(
    eq(notifications.userId, user.id),
    or(isNull(notifications.talentId), mayActFor(user, notifications.talentId)),
  );

export async function listNotifications(ctx, { cursor, limit }) {
  const { after, order } = newestFirst(notifications.id, cursor);
  const rows = await ctx.db
    .select()
    .from(notifications)
    .where(and(readableBy(ctx.user), after))
    .orderBy(order)
    .limit(limit + 1);
  return pageOf(
    rows,
    limit,
    ({ id }) => id,
    (row) => presentNotification(row, ctx.user, ctx.language),
  );
}

export const countUnreadNotifications = (ctx) =>
  ctx.db.$count(notifications, and(readableBy(ctx.user), isNull(notifications.readAt)));

/** Marks one notification as read, or all of them. */
export async function markRead(ctx, id) {
  await ctx.db
    .update(notifications)
    .set({ readAt: ctx.clock.now() })
    .where(
      and(
        eq(notifications.userId, ctx.user.id),
        isNull(notifications.readAt),
        id && eq(notifications.id, id),
      ),
    );
}
