import { StyleSheet } from "react-native";
import { ScrollView } from "react-native-gesture-handler";
import { space } from "../../constants/tokens";
import { showsSidewaysScrollbar } from "../../lib/platformStyles";
import Row from "./Row";

/** Chips that wrap, or with `scroll` one line of them that runs to the screen's edges. */
export default function ChipRow({ scroll, ...props }) {
  if (!scroll) return <Row wrap rowGap={0} {...props} />;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={showsSidewaysScrollbar}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      <Row style={styles.line} {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg, marginVertical: -space.xs },
  line: { paddingHorizontal: space.lg },
});
