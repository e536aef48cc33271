import { gathered, roomOf } from "../platform/realtime.js";
import { presentNotification } from "./wording.js";

// Most readers are offline, so a notification travels between processes as facts, and is worded
// only by one that holds its reader's socket.

const BETWEEN_PROCESSES = "notifications";

// About this many fit in one NOTIFY. A larger event goes through a table, which every process then reads.
const DELIVERIES_IN_AN_EVENT = 12;

function emitElsewhere({ sockets }, deliveries) {
  for (let start = 0; start < deliveries.length; start += DELIVERIES_IN_AN_EVENT) {
    const some = deliveries.slice(start, start + DELIVERIES_IN_AN_EVENT);
    sockets.serverSideEmit(BETWEEN_PROCESSES, some);
  }
}

function emitHere({ sockets, log }, deliveries) {
  for (const { notification, reader } of deliveries) {
    const room = roomOf(reader.userId);
    if (!sockets.sockets.adapter.rooms.has(room)) continue;
    try {
      sockets.local.to(room).emit("notification", presentNotification(notification, reader));
    } catch (err) {
      log.error({ err, kind: notification.kind }, "a notification could not be worded");
    }
  }
}

/** Shows `{ notification, reader }` pairs on their readers' open devices. */
export const emitNotifications = gathered((ctx, deliveries) => {
  if (ctx.database.engine === "postgres") emitElsewhere(ctx, deliveries);
  emitHere(ctx, deliveries);
});

export function relayNotifications(services) {
  services.sockets.on(BETWEEN_PROCESSES, (deliveries) => emitHere(services, deliveries));
}
