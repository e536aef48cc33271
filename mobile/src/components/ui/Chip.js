import { StyleSheet } from "react-native";
import { colors, fonts, radii, sizes } from "../../constants/tokens";
import { feelSelection } from "../../lib/haptics";
import { textScale } from "../../lib/textScale";
import AppText from "./AppText";
import Row from "./Row";
import Touchable from "./Touchable";

export default function Chip({
  label,
  selected = false,
  icon: Icon,
  role,
  short,
  onPress,
  ...props
}) {
  const ink = selected ? "onAccent" : "title";
  const press = () => {
    feelSelection();
    onPress();
  };
  return (
    <Touchable
      role={role}
      aria-checked={role ? selected : undefined}
      onPress={press}
      style={styles.target}
      {...props}
    >
      <Row gap={6} style={[styles.pill, selected && styles.selected]}>
        {Icon ? <Icon size={14} color={colors[ink]} /> : null}
        <AppText
          variant="fact"
          color={ink}
          numberOfLines={1}
          style={[styles.label, short && styles.short]}
        >
          {label}
        </AppText>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.target, maxWidth: "100%", justifyContent: "center" },
  pill: {
    minHeight: 36,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accentText, backgroundColor: colors.accentText },
  label: { fontFamily: fonts.bold, flexShrink: 1 },
  short: { maxWidth: 250 * textScale },
});
