import { api } from "../lib/api";

const ROOT = "/support/conversations";

export const helpApi = {
  list: (cursor) => api.get(ROOT, { cursor }),
  open: (question) => api.post(ROOT, question),
  get: (id) => api.get(`${ROOT}/${id}`),
  messages: (id, cursor) => api.get(`${ROOT}/${id}/messages`, { cursor }),
  write: (id, text) => api.post(`${ROOT}/${id}/messages`, { text }),
};
