import { api } from "../lib/api";

export const cityApi = {
  search: (q) => api.get("/cities", { q, limit: 6 }),
};
