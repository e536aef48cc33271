import { api } from "../lib/api";
import { socket } from "../lib/socket";

const ACKNOWLEDGE_MS = 10_000;
const MESSAGES_PER_PAGE = 40;

export const chatApi = {
  threads: (params) => api.get("/threads", params),
  thread: (id) => api.get(`/threads/${id}`),
  messages: (id, cursor) =>
    api.get(`/threads/${id}/messages`, { cursor, limit: MESSAGES_PER_PAGE }),
  /** Resolves to the stored message or `{ error }`, and throws if no answer comes. */
  send: (message) => socket.timeout(ACKNOWLEDGE_MS).emitWithAck("message:send", message),
  markRead: (threadId, seq) => socket.connected && socket.emit("read", { threadId, seq }),
  showTyping: (threadId) => socket.volatile.emit("typing", { threadId }),
};
