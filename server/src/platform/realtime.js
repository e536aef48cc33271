import { afterCommit } from "./context.js";

/** A socket is in one room, its user's. Who hears an event is decided as it is sent, so lost rights end at once. */
export const roomOf = (userId) => `user:${userId}`;

export function emitTo(ctx, userIds, event, ...payload) {
  // With no rooms, Socket.IO would broadcast to everyone.
  if (userIds.length === 0) return;
  afterCommit(ctx, () => ctx.sockets.to(userIds.map(roomOf)).emit(event, ...payload));
}

const GATHER_MS = 15;

const changedBySockets = new WeakMap();

/** `changed` says nothing but "read again", so one event serves all the changes of a moment. */
export function emitChanged(ctx, userIds) {
  const { sockets } = ctx;
  afterCommit(ctx, () => {
    if (!changedBySockets.has(sockets)) {
      changedBySockets.set(sockets, new Set());
      setTimeout(() => {
        emitTo({ sockets }, [...changedBySockets.get(sockets)], "changed");
        changedBySockets.delete(sockets);
      }, GATHER_MS);
    }
    for (const userId of userIds) changedBySockets.get(sockets).add(userId);
  });
}
