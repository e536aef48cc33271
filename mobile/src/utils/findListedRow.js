import { queryClient } from "../lib/queryClient";

/** The row with this id in any cached list under the key, so that a detail screen opens filled. */
export const findListedRow = (queryKey, id, field = "id") =>
  queryClient
    .getQueriesData({ queryKey })
    .flatMap(([, data]) => data?.pages ?? [data])
    .flatMap((page) => page?.items ?? [])
    .find((row) => row[field] === id);
