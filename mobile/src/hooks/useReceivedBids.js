import { bidApi } from "../services/bidApi";
import { usePaged } from "./usePaged";

export const BID_SORTS = ["match", "lowest", "newest"];

/** A gig's bids for its organizer. `view` is an order for the pending ones, or "answered". */
export function useReceivedBids(gigId, { view = BID_SORTS[0], shortlisted, enabled }) {
  const params =
    view === "answered" ? { answered: true } : { status: "pending", sort: view, shortlisted };
  return usePaged(["bids", gigId, params], (cursor) => bidApi.onGig(gigId, { ...params, cursor }), {
    enabled,
  });
}
