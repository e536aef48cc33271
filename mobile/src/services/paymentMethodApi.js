import { api } from "../lib/api";

export const paymentMethodApi = {
  saveCard: (card) => api.post("/me/cards", card),
  savePayoutAccount: (account, talentId) =>
    api.put(talentId ? `/talent/${talentId}/payout-account` : "/me/payout-account", account),
};
