import { api } from "../lib/api";

export const profileApi = {
  get: (talentId) => api.get(`/talent/${talentId}`),
  change: (talentId, changes) => api.patch(`/talent/${talentId}`, changes),
};
