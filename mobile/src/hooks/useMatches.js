import { discoverApi } from "../services/discoverApi";
import { useGigFilters } from "./useGigFilters";
import { usePaged } from "./usePaged";

/** The ranked gigs for a searcher and the remembered filters. They load alongside the user's acts. */
export function useMatches(searcher) {
  const filters = useGigFilters();
  const params = { ...searcher.params, ...filters.params };
  const gigs = usePaged(
    ["discover", params],
    (cursor) => discoverApi.search({ ...params, cursor }),
    { meta: { saved: !params.q } },
  );
  return { gigs, filters, params };
}
