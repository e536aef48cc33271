import { useIsFocused } from "@react-navigation/native";
import { useInfiniteQuery } from "@tanstack/react-query";
import { useMemo } from "react";

/** A cursor-paged list. `loadPage(cursor)` resolves to `{ items, nextCursor }`. */
export function usePaged(queryKey, loadPage, options) {
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => loadPage(pageParam ?? undefined),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    subscribed: useIsFocused(),
    // A refresh that changes nothing must not draw every row again.
    notifyOnChangeProps: ["data", "error", "isPaused", "isFetchingNextPage"],
    ...options,
  });
  const pages = query.data?.pages;
  const items = useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]);
  const loadMore = () => {
    if (query.hasNextPage && !query.isFetchingNextPage) query.fetchNextPage();
  };
  return { ...query, items, firstPage: pages?.[0], loadMore };
}
