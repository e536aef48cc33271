import { api } from "../lib/api";

export const calendarApi = {
  entries: (params) => api.get("/calendar", params),
  feeds: () => api.get("/calendar/feeds"),
  openFeed: (scope) => api.post("/calendar/feeds", scope),
  revokeFeed: (id) => api.delete(`/calendar/feeds/${id}`),
};
