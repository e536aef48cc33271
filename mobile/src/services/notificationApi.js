import { api } from "../lib/api";

export const notificationApi = {
  list: (cursor) => api.get("/notifications", { cursor }),
  /** With no `id`, all of them. */
  markRead: (id) => api.post("/notifications/read", { id }),
};
