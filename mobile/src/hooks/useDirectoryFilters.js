import { toVenueTime } from "@talent-booking/domain/time";
import { useFormat } from "./useFormat";
import { useRemembered } from "./useRemembered";

const NO_FILTERS = {};

/** The Talent tab's filters. They are remembered, so an offer can start from their city and day. */
export function useDirectoryFilters() {
  const { deviceZone } = useFormat();
  const [saved, save] = useRemembered("directoryFilters", NO_FILTERS);
  const hasPassed = saved.date < toVenueTime(Date.now(), deviceZone).date;
  const filters = hasPassed ? { ...saved, date: undefined } : saved;
  return {
    filters,
    change: (changes) => save({ ...filters, ...changes }),
    clear: () => save(undefined),
  };
}
