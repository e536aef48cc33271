import { useRecord } from "./useRecord";

/** A record to fill a form from. It is never cached, so saving cannot bring back old values. */
export const useFreshRecord = (queryKey, load, options) =>
  useRecord(["fresh", ...queryKey], load, { gcTime: 0, meta: { saved: false }, ...options });
