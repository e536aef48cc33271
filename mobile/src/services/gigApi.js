import { api } from "../lib/api";

export const gigApi = {
  mine: (params) => api.get("/gigs", params),
  get: (id) => api.get(`/gigs/${id}`),
  post: (gig) => api.post("/gigs", gig),
  edit: (id, changes) => api.patch(`/gigs/${id}`, changes),
  close: (id) => api.post(`/gigs/${id}/close`),
  reopen: (id, terms) => api.post(`/gigs/${id}/reopen`, terms),
  cancel: (id) => api.post(`/gigs/${id}/cancel`),
};
