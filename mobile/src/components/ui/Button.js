import { StyleSheet } from "react-native";
import { colors, PILL_TEXT_SCALE, radii, sizes, space } from "../../constants/tokens";
import { feelCommitment } from "../../lib/haptics";
import AppText from "./AppText";
import Spinner from "./Spinner";
import Touchable from "./Touchable";

const LOOKS = {
  primary: { fill: colors.accentText, edge: colors.accentText, ink: colors.onAccent },
  danger: { fill: colors.danger, edge: colors.danger, ink: colors.onAccent },
  outline: { fill: colors.card, edge: colors.outline, ink: colors.title },
  dangerOutline: { fill: colors.card, edge: colors.outline, ink: colors.danger },
  disabled: { fill: colors.border, edge: colors.border, ink: colors.body },
};

export default function Button({
  label,
  onPress,
  variant = "primary",
  icon: Icon,
  busy = false,
  disabled = false,
  compact,
  grow,
  style,
  ...props
}) {
  const { fill, edge, ink } = LOOKS[disabled ? "disabled" : variant];
  const press = () => {
    if (variant === "primary" || variant === "danger") feelCommitment();
    onPress();
  };
  return (
    <Touchable
      label={label}
      onPress={press}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[
        styles.button,
        { backgroundColor: fill, borderColor: edge },
        compact && styles.compact,
        grow && styles.grow,
        style,
      ]}
      {...props}
    >
      {busy ? (
        <Spinner size={16} color={ink} />
      ) : (
        Icon && <Icon size={16} color={ink} style={styles.icon} />
      )}
      <AppText
        variant="button"
        maxFontSizeMultiplier={PILL_TEXT_SCALE}
        center
        style={[styles.label, { color: ink }]}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  compact: { minHeight: sizes.target, paddingHorizontal: space.md },
  grow: { flex: 1, paddingHorizontal: space.sm },
  icon: { flexShrink: 0 },
  label: { flexShrink: 1 },
});
