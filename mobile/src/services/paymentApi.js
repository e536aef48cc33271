import { api } from "../lib/api";

export const paymentApi = {
  invoices: (filters) => api.get("/invoices", filters),
  payouts: (filters) => api.get("/payouts", filters),
  cards: () => api.get("/me/cards"),
  removeCard: (id) => api.delete(`/me/cards/${id}`),
  payoutAccounts: () => api.get("/me/payout-accounts"),
  answerProposedAccount: (talentId, answer) =>
    api.post(`/talent/${talentId}/payout-account/answer`, answer),
};
