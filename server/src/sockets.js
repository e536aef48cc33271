import { Server } from "socket.io";
import { authenticate, bearerToken } from "./accounts/guard.js";
import { relayNotifications } from "./notifications/live.js";
import { contextFor } from "./platform/context.js";
import { Refusal } from "./platform/errors.js";
import { loadFromFeatures } from "./platform/features.js";
import { roomOf } from "./platform/realtime.js";

const MAX_EVENT_BYTES = 64 * 1024;

export const createSocketServer = (httpServer) =>
  new Server(httpServer, {
    transports: ["websocket"],
    serveClient: false,
    maxHttpBufferSize: MAX_EVENT_BYTES,
  });

/** Signs sockets in, and hands each to every feature's `sockets.js` as `(socket, ctx)`. */
export async function registerSockets(io, services) {
  const listeners = await loadFromFeatures("sockets.js");
  relayNotifications(services);

  io.use(async (socket, next) => {
    const { headers, auth } = socket.handshake;
    try {
      socket.data = await authenticate(services, bearerToken(headers) ?? auth.token);
      next();
    } catch (error) {
      next(new Error(error instanceof Refusal ? error.code : "server_fault"));
    }
  });

  io.on("connection", (socket) => {
    const { user, expiresAt } = socket.data;
    // The adapter would share `data` with other processes.
    socket.data = {};
    socket.join(roomOf(user.id));

    // Closing the transport makes the client reconnect, with a fresh token.
    const expiry = setTimeout(() => socket.conn.close(), expiresAt - services.clock.now());
    socket.on("disconnect", () => clearTimeout(expiry));

    const ctx = contextFor(services, user);
    for (const [, listen] of listeners) listen(socket, ctx);
  });
}
