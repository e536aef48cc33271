import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, space } from "../../constants/tokens";
import Header from "./Header";
import OfflineStrip from "./OfflineStrip";
import Row from "./Row";
import ScreenBody from "./ScreenBody";

/** A header, a scrolling body and a fixed footer. A body that is a list sets `scroll={false}`. */
export default function Screen({ top, footer, scroll = true, refreshable, children, ...header }) {
  const isTab = useNavigation().getState().type === "tab";
  const { bottom } = useSafeAreaInsets();
  const homeBar = isTab ? 0 : bottom;
  return (
    <View role="main" style={[styles.screen, !footer && { paddingBottom: homeBar }]}>
      <Header isTab={isTab} {...header} />
      <OfflineStrip />
      {top}
      <View style={styles.body}>
        {scroll ? <ScreenBody refreshable={refreshable}>{children}</ScreenBody> : children}
      </View>
      {footer ? (
        <KeyboardStickyView enabled={!isTab} offset={{ opened: homeBar }}>
          <Row style={[styles.footer, { paddingBottom: homeBar + (isTab ? 22 : space.lg) }]}>
            {footer}
          </Row>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  body: { flex: 1 },
  footer: {
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
});
