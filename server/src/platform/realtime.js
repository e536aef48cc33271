import { afterCommit } from "./context.js";

/** A socket is in one room, its user's. Who hears an event is decided as it is sent, so lost rights end at once. */
export const roomOf = (userId) => `user:${userId}`;

export function emitTo(ctx, userIds, event, ...payload) {
  // With no rooms, Socket.IO would broadcast to everyone.
  if (userIds.length === 0) return;
  afterCommit(ctx, () => ctx.sockets.to(userIds.map(roomOf)).emit(event, ...payload));
}

const GATHER_MS = 15;

/** Gives `(ctx, items)`, which collects a moment's committed items and hands them to `send` together. */
export function gathered(send) {
  const waitingBySockets = new WeakMap();
  return (ctx, items) => {
    const { sockets, database, log } = ctx;
    afterCommit(ctx, () => {
      if (!waitingBySockets.has(sockets)) {
        waitingBySockets.set(sockets, []);
        setTimeout(() => {
          const waiting = waitingBySockets.get(sockets);
          waitingBySockets.delete(sockets);
          send({ sockets, database, log }, waiting.flat());
        }, GATHER_MS);
      }
      waitingBySockets.get(sockets).push(items);
    });
  };
}

/** `changed` says nothing but "read again", so one event serves all the changes of a moment. */
export const emitChanged = gathered((ctx, userIds) =>
  emitTo(ctx, [...new Set(userIds)], "changed"),
);
