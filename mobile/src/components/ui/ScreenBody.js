import { useScrollToTop } from "@react-navigation/native";
import { useRef } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { space } from "../../constants/tokens";
import { usePullToRefresh } from "../../hooks/usePullToRefresh";

// Room for a field's error and for the footer, which rides on the keyboard.
const CLEAR_OF_KEYBOARD = 110;

export default function ScreenBody({ refreshable, children }) {
  const scroller = useRef(null);
  useScrollToTop(scroller);
  const refreshControl = usePullToRefresh();
  return (
    <KeyboardAwareScrollView
      ref={scroller}
      tabIndex={0}
      bottomOffset={CLEAR_OF_KEYBOARD}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshable ? refreshControl : undefined}
    >
      <View style={styles.content}>{children}</View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md, padding: space.lg, paddingTop: 14, paddingBottom: 32 },
});
