import { MINUTE } from "@talent-booking/domain/time";
import { paymentApi } from "../services/paymentApi";
import { useRecord } from "./useRecord";
import { useUser } from "./useUser";

export const useCards = (options) => useRecord(["me", "cards"], paymentApi.cards, options);

/** An act's `{ current, proposed }` accounts, or with no `talentId` the agency's. */
export function usePayoutAccounts(talentId, options) {
  const { id: userId } = useUser();
  const find = (accounts, isApproved) =>
    accounts.find(
      ({ holderId, approved }) => holderId === (talentId ?? userId) && approved === isApproved,
    );
  return useRecord(["me", "payoutAccounts"], paymentApi.payoutAccounts, {
    select: ({ items }) => ({ current: find(items, true), proposed: find(items, false) }),
    staleTime: MINUTE,
    ...options,
  });
}
