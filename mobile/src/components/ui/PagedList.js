import { useScrollToTop } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { space } from "../../constants/tokens";
import { usePullToRefresh } from "../../hooks/usePullToRefresh";
import ListSkeleton from "../skeletons/ListSkeleton";
import Column from "./Column";
import QueryBoundary, { hasContent } from "./QueryBoundary";
import Spinner from "./Spinner";
import TextButton from "./TextButton";

const idOf = (item) => item.id;

/** The rows of a `usePaged` query. `items` replaces them with rows grouped or filtered here. */
export default function PagedList({
  query,
  items = query.items,
  renderItem,
  header,
  footer,
  empty,
  skeleton = <ListSkeleton />,
  gap = space.md,
  listRef,
  ...props
}) {
  const { t } = useTranslation();
  const ownRef = useRef(null);
  const list = listRef ?? ownRef;
  useScrollToTop(list);
  const isLoaded = hasContent(query);

  return (
    <FlashList
      ref={list}
      tabIndex={0}
      data={isLoaded ? items : []}
      keyExtractor={idOf}
      renderItem={({ item, index }) => (
        <View style={{ paddingBottom: gap }}>{renderItem(item, index)}</View>
      )}
      ListHeaderComponent={header ? <Column style={styles.header}>{header}</Column> : null}
      ListEmptyComponent={
        <QueryBoundary query={query} skeleton={skeleton}>
          {() => empty}
        </QueryBoundary>
      }
      ListFooterComponent={
        <Column>
          {query.isFetchingNextPage ? <Spinner /> : null}
          {query.isFetchNextPageError ? (
            <TextButton label={t("retry")} onPress={query.loadMore} />
          ) : null}
          {isLoaded && !query.hasNextPage ? footer : null}
        </Column>
      }
      onEndReached={query.loadMore}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={usePullToRefresh()}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingTop: 14, paddingBottom: space.xl },
  header: { paddingBottom: space.md },
});
