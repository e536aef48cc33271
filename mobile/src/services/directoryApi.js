import { api } from "../lib/api";

export const directoryApi = {
  search: (params) => api.get("/talent", params),
  checkDays: (talentId, days) => api.get(`/talent/${talentId}/free`, days),
  favourites: () => api.get("/me/favourites"),
  addFavourite: (talentId) => api.put(`/me/favourites/${talentId}`),
  removeFavourite: (talentId) => api.delete(`/me/favourites/${talentId}`),
};
