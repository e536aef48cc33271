import { api } from "../lib/api";

const codePath = (code) => `/roster/invites/${encodeURIComponent(code)}`;

export const rosterApi = {
  list: (params) => api.get("/roster", params),
  get: (talentId) => api.get(`/roster/${talentId}`),
  createManagedAct: (act) => api.post("/roster/talent", act),
  setCommission: ({ talentId, ...rate }) => api.patch(`/roster/${talentId}`, rate),
  previewRemoval: (talentId) => api.get(`/roster/${talentId}/removal`),
  remove: (talentId) => api.delete(`/roster/${talentId}`),
  activity: (talentId, params) => api.get(`/talent/${talentId}/activity`, params),

  invite: (terms) => api.post("/roster/invites", terms),
  createClaimCode: (talentId) => api.post(`/roster/${talentId}/claim-code`),
  revokeCode: (code) => api.delete(codePath(code)),
  previewCode: (code) => api.get(codePath(code)),
  acceptCode: ({ code, commissionPct }) => api.post(`${codePath(code)}/accept`, { commissionPct }),

  representation: () => api.get("/me/representation"),
  answerRate: (answer) => api.post("/me/representation/rate", answer),
  keepLeftPending: (id) => api.post(`/me/representation/left-pending/${id}/keep`),
  withdrawLeftPending: ({ kind, id }) =>
    api.post(kind === "bid" ? `/bids/${id}/withdraw` : `/offers/${id}/withdraw-counter`),
};
