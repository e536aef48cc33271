import { useRemembered } from "./useRemembered";

/** The half-written gig on this device. A copy of another gig has a draft of its own. */
export const useGigDraft = (copiedId = "new") => useRemembered(`gigDraft:${copiedId}`, null);
