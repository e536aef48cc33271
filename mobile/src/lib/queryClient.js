import { DAY } from "@talent-booking/domain/time";
import { QueryClient, focusManager } from "@tanstack/react-query";
import { AppState } from "react-native";

const BURST_MS = 100;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      gcTime: DAY,
      retry: (failures, error) => failures < 1 && error.status >= 500,
    },
  },
});

AppState.addEventListener("change", (state) => focusManager.setFocused(state === "active"));

/** Marks everything stale. Only the focused screen's queries fetch again at once. */
export async function refreshQueries() {
  const firstLoads = queryClient
    .getQueryCache()
    .findAll({ fetchStatus: "fetching", predicate: ({ state }) => state.data === undefined });
  await queryClient.invalidateQueries();
  // A first load is not restarted, and may have read the server just before the change.
  await queryClient.invalidateQueries({ predicate: (query) => firstLoads.includes(query) });
}

/** For a navigator's `screenListeners`: a screen that comes to the front catches up. */
export const catchUpOnFocus = {
  focus: () =>
    queryClient.refetchQueries(
      { type: "active", predicate: (query) => query.isStaleByTime(query.options.staleTime) },
      { cancelRefetch: false },
    ),
};

let refreshTimer = null;

/** For events, which come in bursts. */
export function refreshQueriesSoon() {
  refreshTimer ??= setTimeout(() => {
    refreshTimer = null;
    refreshQueries();
  }, BURST_MS);
}
