import { socket } from "./socket";

const handlers = new Set();

/** Hands a notification to the app as if it had been pushed. */
export const fireNotification = (notification) =>
  handlers.forEach((handler) => handler(notification));

/** The app's one way to receive notifications. Both methods return a function that undoes them. */
export const PushService = {
  register() {
    socket.on("notification", fireNotification);
    return () => void socket.off("notification", fireNotification);
  },

  onNotification(handler) {
    handlers.add(handler);
    return () => void handlers.delete(handler);
  },
};
