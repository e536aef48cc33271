import { api } from "../lib/api";

export const availabilityApi = {
  get: (talentId) => api.get(`/talent/${talentId}/availability`),
  set: (talentId, days) => api.put(`/talent/${talentId}/availability`, days),
};
