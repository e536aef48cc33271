import { dehydrate, hydrate } from "@tanstack/react-query";
import { store } from "../store";
import { queriesSaved } from "../store/savedQueries";
import { queryClient, refreshQueries } from "./queryClient";

const SAVE_DELAY_MS = 300;

// Android cannot read back a stored value of more than 2 MB.
const MAX_SAVED_CHARACTERS = 700_000;
const MAX_SAVED_PAGES = 2;

const firstPages = (data) =>
  data?.pageParams
    ? {
        pages: data.pages.slice(0, MAX_SAVED_PAGES),
        pageParams: data.pageParams.slice(0, MAX_SAVED_PAGES),
      }
    : data;

function recentQueries() {
  const { queries } = dehydrate(queryClient, {
    shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && meta?.saved !== false,
    serializeData: firstPages,
  });
  let characters = 0;
  return queries
    .map(({ queryKey, queryHash, state }) => ({
      queryKey,
      queryHash,
      state: { ...state, status: "success", error: null, fetchFailureReason: null },
    }))
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter((query) => (characters += JSON.stringify(query).length) <= MAX_SAVED_CHARACTERS);
}

/** Loads the answers saved by the last run, and keeps saving new ones. */
export function startOfflineCache() {
  hydrate(queryClient, { queries: store.getState().savedQueries });
  refreshQueries();

  let timer = null;
  queryClient.getQueryCache().subscribe(({ action }) => {
    if (action?.type !== "success") return;
    timer ??= setTimeout(() => {
      timer = null;
      store.dispatch(queriesSaved(recentQueries()));
    }, SAVE_DELAY_MS);
  });
}
