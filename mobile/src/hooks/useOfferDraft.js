import { bookingApi } from "../services/bookingApi";
import { gigApi } from "../services/gigApi";
import { offerApi } from "../services/offerApi";
import { profileApi } from "../services/profileApi";
import {
  blankDraft,
  draftFromBooking,
  draftFromGig,
  draftFromOffer,
  hasRoom,
} from "../utils/offerDraft";
import { useDirectoryFilters } from "./useDirectoryFilters";
import { useRecord } from "./useRecord";
import { useUser } from "./useUser";

async function loadSources({ talentId, gigId, bookingId, offerId }) {
  const [act, current, gig, booking, offer] = await Promise.all([
    profileApi.get(talentId),
    gigApi.mine({ group: "current", limit: 100 }),
    gigId && gigApi.get(gigId),
    bookingId && bookingApi.get(bookingId),
    offerId && offerApi.get(offerId),
  ]);
  const others = current.items.filter(({ id }) => id !== gigId);
  const gigs = [...(gig ? [gig] : []), ...others].filter(hasRoom);
  const filled = {
    ...(gig && { ...draftFromGig(gig), ...(!hasRoom(gig) && { gigId: null }) }),
    ...(booking && draftFromBooking(booking)),
    ...(offer && draftFromOffer(offer, gigs)),
  };
  return { act, gigs, filled };
}

/** Loads what the offer form starts from: `{ act, gigs, draft }`, filled from a gig, a booking or a dead offer. */
export function useOfferDraft(params) {
  const user = useUser();
  const { filters } = useDirectoryFilters();
  return useRecord(["offerDraft", params], () => loadSources(params), {
    select: ({ filled, ...sources }) => ({
      ...sources,
      draft: { ...blankDraft(user, filters), talentId: sources.act.id, ...filled },
    }),
    // A form takes its values once, so they must not come from an earlier visit.
    gcTime: 0,
    meta: { saved: false },
  });
}
