import { StyleSheet } from "react-native";
import { colors, radii, sizes } from "../../constants/tokens";
import CountBadge from "./CountBadge";
import Touchable from "./Touchable";

export default function IconButton({
  icon: Icon,
  variant = "plain",
  color = variant === "primary" ? colors.onAccent : colors.body,
  fill = "none",
  size = 20,
  count,
  style,
  ...props
}) {
  return (
    <Touchable
      style={[styles.plain, styles[variant], props.disabled && styles.off, style]}
      {...props}
    >
      <Icon size={size} color={color} fill={fill} />
      <CountBadge count={count} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  plain: {
    width: sizes.target,
    height: sizes.target,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
  outline: { borderWidth: 1, borderColor: colors.outline, backgroundColor: colors.card },
  primary: { backgroundColor: colors.accentText },
  off: { opacity: 0.4 },
  badge: { position: "absolute", top: 4, right: 3 },
});
