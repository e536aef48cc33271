import { publicName } from "../accounts/users.js";
import { newId } from "../platform/columns.js";
import { transact } from "../platform/context.js";
import { emitChanged } from "../platform/realtime.js";
import { recordActivity } from "../roster/activity.js";
import { userIdsOf } from "./audience.js";
import { deliveryStatement } from "./delivery.js";
import { emitNotifications } from "./live.js";

const refreshScreens = (ctx, userIds) =>
  emitChanged(ctx, ctx.user ? [ctx.user.id, ...userIds] : userIds);

/** Tells these audiences' open screens, and the actor's other devices, to read again. */
export const announce = async (ctx, ...audiences) =>
  refreshScreens(ctx, await userIdsOf(ctx, ...audiences));

const asRow = (ctx, { to, kind, subject, values, once }) => ({
  id: newId(),
  organizerId: to.organizerId,
  talentId: to.talentId,
  userId: to.userId,
  kind,
  subject,
  values: { actor: ctx.user ? publicName(ctx.user) : undefined, ...values },
  onceKey: once && `${kind} ${subject.id} ${to.talentId ?? ""} ${once}`,
});

/**
 * Makes a change and sends its notices in a single statement. `buildChange(ctx, values)` is a
 * `statement` that returns a row if it changed anything. The result is called with
 * `(ctx, values, notices)`, and answers whether it did.
 */
export function changeAndNotify(buildChange) {
  const deliver = deliveryStatement(buildChange);

  async function send(ctx, values, notices) {
    const rows = new Map(notices.map((notice) => asRow(ctx, notice)).map((row) => [row.id, row]));
    const { readers, storedKeys } = await deliver(ctx, {
      notices: JSON.stringify([...rows.values()]),
      ...values,
    });
    if (!readers) return false;

    await recordActivity(ctx, notices);
    const createdAt = ctx.clock.now();
    const deliveryTo = ({ noticeId: id, talentId, userId, role, language }) => {
      const { kind, subject, values } = rows.get(id);
      return {
        notification: { id, kind, subject, values, talentId, createdAt, readAt: null },
        reader: { userId, role, language },
      };
    };
    const stored = new Set(storedKeys);
    const isStored = ({ noticeId, userId }) => stored.has(`${noticeId} ${userId}`);
    emitNotifications(ctx, readers.filter(isStored).map(deliveryTo));
    refreshScreens(
      ctx,
      readers.map(({ userId }) => userId),
    );
    return true;
  }

  // What a representative does is logged too, which takes a second statement.
  return (ctx, ...call) =>
    ctx.user?.role === "representative"
      ? transact(ctx, (ctx) => send(ctx, ...call))
      : send(ctx, ...call);
}

const onlyNotify = changeAndNotify();

/**
 * Sends notices `{ to, kind, subject, values, once }` to everyone in `to` but the actor, and
 * announces the change. Of notices with the same kind, subject, act and `once`, a user gets the first.
 */
export async function notify(ctx, ...notices) {
  if (notices.length > 0) await onlyNotify(ctx, {}, notices);
}
