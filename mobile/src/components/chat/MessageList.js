import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { space } from "../../constants/tokens";
import { QueryBoundary, ScreenBody, Spinner, TextButton } from "../ui";
import MessageRow from "./MessageRow";
import MessagesSkeleton from "./MessagesSkeleton";

/** The footer rides up with the keyboard, so the newest message has to make room for both. */
function KeyboardRoom() {
  const height = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  const { bottom } = useSafeAreaInsets();
  return <View style={{ height: Math.max(0, height - bottom) }} />;
}

/** `messages` run newest first, and are drawn from the foot. FlashList 2.0 cannot be inverted. */
export default function MessageList({ query, messages, below, empty, ref }) {
  const { t } = useTranslation("chat");
  if (messages.length === 0 && query.isLoading) {
    return (
      <View style={[styles.content, styles.fromFoot]}>
        <QueryBoundary query={query} skeleton={<MessagesSkeleton />} />
      </View>
    );
  }
  if (messages.length === 0) {
    return (
      <ScreenBody>
        <QueryBoundary query={query} skeleton={<MessagesSkeleton />}>
          {() => empty}
        </QueryBoundary>
        {below}
      </ScreenBody>
    );
  }

  const loadOlder = query.hasNextPage ? (
    <TextButton label={t("older")} onPress={query.loadMore} />
  ) : null;
  return (
    <FlatList
      ref={ref}
      inverted
      tabIndex={0}
      data={messages}
      initialNumToRender={12}
      windowSize={2}
      renderItem={({ item, index }) => <MessageRow message={item} previous={messages[index + 1]} />}
      ListHeaderComponent={
        <>
          {below}
          <KeyboardRoom />
        </>
      }
      ListFooterComponent={query.isFetchingNextPage ? <Spinner /> : loadOlder}
      onEndReached={query.loadMore}
      onEndReachedThreshold={0.5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  fromFoot: { flex: 1, justifyContent: "flex-end" },
  content: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
