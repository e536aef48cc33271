import { DAY } from "@talent-booking/domain/time";
import { QueryClient, focusManager } from "@tanstack/react-query";
import { AppState } from "react-native";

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
export const refreshQueries = () => queryClient.invalidateQueries();
