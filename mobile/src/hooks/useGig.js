import { HOUR } from "@talent-booking/domain/time";
import { gigApi } from "../services/gigApi";
import { useRecord } from "./useRecord";

const SHORTEST_WAIT_MS = 2000;

// The server's clock closes bidding, so the device only asks again once the deadline is due.
function untilDeadline({ state: { data: gig } }) {
  if (gig?.status !== "open") return false;
  return Math.min(HOUR, Math.max(SHORTEST_WAIT_MS, new Date(gig.bidDeadline) - Date.now()));
}

export const useGig = (id) =>
  useRecord(["gig", id], () => gigApi.get(id), { refetchInterval: untilDeadline });
