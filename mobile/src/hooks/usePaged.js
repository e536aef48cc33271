import { useInfiniteQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { useWhileInFront } from "./useWhileInFront";

/** A cursor-paged list. `loadPage(cursor)` resolves to `{ items, nextCursor }`. */
export function usePaged(queryKey, loadPage, options) {
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => loadPage(pageParam ?? undefined),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    // A refresh that changes nothing must not draw every row again.
    notifyOnChangeProps: ["data", "error", "isPaused", "isFetchingNextPage"],
    ...useWhileInFront(options),
  });
  const pages = query.data?.pages;
  const items = useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]);
  const loadMore = () => {
    if (query.hasNextPage && !query.isFetchingNextPage) query.fetchNextPage();
  };
  return { ...query, items, firstPage: pages?.[0], loadMore };
}
