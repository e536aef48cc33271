import { api } from "../lib/api";

export const discoverApi = {
  search: (params) => api.get("/discover", params),
  widening: (params) => api.get("/discover/widening", params),
  marked: (params) => api.get("/discover/marked", params),
  markOf: (gigId) => api.get(`/gigs/${gigId}/mark`),
  setMark: ({ gigId, mark }) => api.put(`/gigs/${gigId}/mark`, { mark }),
  suggestedActs: (gigId, params) => api.get(`/gigs/${gigId}/suggested-acts`, params),
  invite: (gigId, talentId) => api.post(`/gigs/${gigId}/invitations`, { talentId }),
};
