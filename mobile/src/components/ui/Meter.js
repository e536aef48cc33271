import { StyleSheet, View } from "react-native";
import { colors, radii } from "../../constants/tokens";

export default function Meter({ label, value, max, style }) {
  const share = Math.min(1, Math.max(0, value / max));
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={Math.round(value)}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${share * 100}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radii.pill, backgroundColor: colors.border },
  fill: { height: 6, borderRadius: radii.pill, backgroundColor: colors.accent },
});
