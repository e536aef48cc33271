import { paymentApi } from "../services/paymentApi";
import { useRecord } from "./useRecord";

export const useCards = (options) => useRecord(["me", "cards"], paymentApi.cards, options);

/** An act's `{ current, proposed }` accounts, or with no `talentId` the agency's. */
export const usePayoutAccounts = (talentId, options) =>
  useRecord(
    ["payoutAccounts", talentId ?? "agency"],
    () => paymentApi.payoutAccounts(talentId),
    options,
  );
