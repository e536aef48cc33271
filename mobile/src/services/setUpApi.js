import { api } from "../lib/api";

export const setUpApi = {
  saveCard: (card) => api.post("/me/cards", card),
  savePayoutAccount: (account, talentId) =>
    api.put(talentId ? `/talent/${talentId}/payout-account` : "/me/payout-account", account),
  createManagedAct: (act) => api.post("/roster/talent", act),
  invite: (terms) => api.post("/roster/invites", terms),
};
