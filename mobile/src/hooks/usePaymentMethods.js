import { paymentApi } from "../services/paymentApi";
import { useRecord } from "./useRecord";

export const useCards = () => useRecord(["me", "cards"], paymentApi.cards);

/** An act's `{ current, proposed }` accounts, or with no `talentId` the agency's. */
export const usePayoutAccounts = (talentId) =>
  useRecord(["payoutAccounts", talentId ?? "agency"], () => paymentApi.payoutAccounts(talentId));
