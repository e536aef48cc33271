import { and, count, eq, isNull, or } from "drizzle-orm";
import { newestFirstList } from "../platform/paging.js";
import { statement, firstRow } from "../platform/statements.js";
import { mayActFor } from "../talent/authority.js";
import { notifications } from "./tables.js";
import { presentNotification } from "./wording.js";

/** A representative who loses an act loses what they were told about it, too. */
const readableBy = (user) =>
  and(
    eq(notifications.userId, user.id),
    or(isNull(notifications.talentId), mayActFor(user, notifications.talentId)),
  );

export const listNotifications = newestFirstList(
  notifications.id,
  ({ db, user }) => ({ select: db.select().from(notifications), where: readableBy(user) }),
  (ctx, row) => presentNotification(row, ctx.user, ctx.language),
);

// The bell shows "99+" from here on, so counting further would be wasted.
const MOST_COUNTED = 100;

const unreadCount = firstRow(({ db, user }) => {
  const unread = db
    .select({ id: notifications.id })
    .from(notifications)
    .where(and(readableBy(user), isNull(notifications.readAt)))
    .limit(MOST_COUNTED);
  return db.select({ unread: count() }).from(unread.as("unread"));
});

export const countUnreadNotifications = async (ctx) => (await unreadCount(ctx)).unread;

/** Marks the notification with this `id` as read, or all of them. */
export const markRead = statement(({ db, user, clock }, { id }) =>
  db
    .update(notifications)
    .set({ readAt: clock.now() })
    .where(
      and(
        eq(notifications.userId, user.id),
        isNull(notifications.readAt),
        id && eq(notifications.id, id),
      ),
    ),
);
