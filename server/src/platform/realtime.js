import { afterCommit } from "./context.js";

/** A socket is in one room, its user's. Who hears an event is decided as it is sent, so lost rights end at once. */
export const roomOf = (userId) => `user:${userId}`;

export function emitTo(ctx, userIds, event, ...payload) {
  // With no rooms, Socket.IO would broadcast to everyone.
  if (userIds.length === 0) return;
  afterCommit(ctx, () => ctx.sockets.to(userIds.map(roomOf)).emit(event, ...payload));
}
