import { StyleSheet, View } from "react-native";
import { colors, radii } from "../../constants/tokens";
import AppText from "./AppText";

export default function CountBadge({ count, style }) {
  if (!count) return null;
  return (
    <View style={[styles.badge, style]}>
      <AppText variant="tag" color="onAccent" maxFontSizeMultiplier={1.2} center>
        {count > 99 ? "99+" : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 17,
    minHeight: 17,
    justifyContent: "center",
    paddingHorizontal: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.badge,
  },
});
