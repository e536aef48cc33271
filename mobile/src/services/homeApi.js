import { api } from "../lib/api";

export const homeApi = {
  get: (talentId) => api.get("/home", { talentId }),
  needs: (filters) => api.get("/home/needs", filters),
  needsByAct: () => api.get("/home/needs/by-act"),
};
