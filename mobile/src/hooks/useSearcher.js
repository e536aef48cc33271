import { scoreMatch } from "@talent-booking/domain/matching";
import { useActingFor } from "./useActingFor";
import { useRemembered } from "./useRemembered";

/**
 * Whom Discover searches for, and from where. `act` is null for a roster of several. `origin` is a
 * city, the device's position (`isDevice`), or null for the act's home.
 */
export function useSearcher() {
  const { talentId: chosenId, acts, query } = useActingFor();
  const actId = chosenId ?? (acts.length === 1 ? acts[0].id : undefined);
  const act = acts.find(({ id }) => id === actId) ?? null;
  const [origin, setOrigin] = useRemembered(`searchOrigin ${actId}`, null);

  /** The score, distance and reasons for one of the user's acts, worked out on this device. */
  function matchOf(gig, talentId) {
    const matched = acts.find(({ id }) => id === talentId);
    if (!matched) return null;
    const from = matched === act ? origin : null;
    return { ...scoreMatch(matched, gig, from ?? matched), act: matched, origin: from };
  }

  const params = {
    talentId: actId,
    ...(origin?.isDevice ? { lat: origin.lat, lng: origin.lng } : { cityId: origin?.id }),
  };
  return { act, acts, query, origin, setOrigin, params, matchOf };
}
