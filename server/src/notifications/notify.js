import { publicName } from "../accounts/users.js";
import { emitTo } from "../platform/realtime.js";
import { insertAll } from "../platform/statements.js";
import { recordActivity } from "../roster/activity.js";
import { resolveAudiences } from "./audience.js";
import { notifications } from "./tables.js";
import { presentNotification } from "./wording.js";

const storeNotifications = insertAll(notifications, (insert) =>
  insert.onConflictDoNothing().returning(),
);

function emitChanged(ctx, members) {
  emitTo(ctx, [...new Set([ctx.user, ...members].filter(Boolean).map(({ id }) => id))], "changed");
}

/** Tells these audiences' open screens, and the actor's other devices, to read again. */
export async function announce(ctx, ...audiences) {
  emitChanged(ctx, (await resolveAudiences(ctx, audiences)).flat());
}

function rowsFor(ctx, { to, kind, subject, values, once }, members) {
  const [group] = kind.split(".");
  return members
    .filter((member) => member.id !== ctx.user?.id && !member.mutedGroups.includes(group))
    .map((member) => ({
      userId: member.id,
      kind,
      subject,
      values: { actor: ctx.user ? publicName(ctx.user) : undefined, ...values },
      talentId: member.actId,
      actorUserId: ctx.user?.id,
      onceKey: once && `${kind} ${subject.id} ${to.talentId ?? ""} ${once}`,
      createdAt: ctx.clock.now(),
    }));
}

/**
 * Sends notices `{ to, kind, subject, values, once }` to everyone in `to` but the actor, and
 * announces the change. Of notices with the same kind, subject, act and `once`, a user gets the first.
 */
export async function notify(ctx, ...notices) {
  if (notices.length === 0) return;
  await recordActivity(ctx, notices);
  const audiences = await resolveAudiences(
    ctx,
    notices.map(({ to }) => to),
  );
  const readers = new Map(audiences.flat().map((member) => [member.id, member]));
  const rows = notices.flatMap((notice, position) => rowsFor(ctx, notice, audiences[position]));

  for (const stored of rows.length > 0 ? await storeNotifications(ctx, rows) : []) {
    emitTo(
      ctx,
      [stored.userId],
      "notification",
      presentNotification(stored, readers.get(stored.userId)),
    );
  }
  emitChanged(ctx, [...readers.values()]);
}
