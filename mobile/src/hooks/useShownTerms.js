import { showError } from "../lib/overlays";
import { useFreshRecord } from "./useFreshRecord";

const holdOnceLoaded = ({ state }) => (state.data ? "static" : 0);

/**
 * Terms that one tap agrees to. They do not follow the server, or the tap could agree to terms that
 * came too late to be read. Give `onRefusal` to the command as its `onError`, to show the new ones.
 */
export function useShownTerms(queryKey, load, options) {
  const query = useFreshRecord(queryKey, load, { staleTime: holdOnceLoaded, ...options });
  function onRefusal(error) {
    showError(error);
    if (error.status === 409) query.refetch();
  }
  return { query, onRefusal };
}
