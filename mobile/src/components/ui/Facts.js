import { StyleSheet } from "react-native";
import { colors, sizes, space } from "../../constants/tokens";
import { textScale } from "../../lib/textScale";
import AppText from "./AppText";
import Row from "./Row";

/** Short facts, each `{ icon, text }`. Empty ones are left out. */
export default function Facts({ items, style }) {
  return (
    <Row wrap gap={10} rowGap={space.xs} style={style}>
      {items
        .filter((item) => item?.text)
        .map(({ icon: Icon, text }, index) => (
          <Row key={index} gap={space.xs} align="flex-start" style={styles.shrink}>
            <Icon size={sizes.fact * textScale} color={colors.body} style={styles.icon} />
            <AppText variant="fact" style={styles.shrink}>
              {text}
            </AppText>
          </Row>
        ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  shrink: { flexShrink: 1 },
  icon: { flexShrink: 0, marginTop: 2 * textScale },
});
