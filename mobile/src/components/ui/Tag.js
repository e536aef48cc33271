import { StyleSheet, View } from "react-native";
import { PILL_TEXT_SCALE, radii, tones } from "../../constants/tokens";
import AppText from "./AppText";

export default function Tag({ label, tone = "over", lines, style }) {
  const { fill, border } = tones[tone];
  return (
    <View style={[styles.tag, { backgroundColor: fill, borderColor: border }, style]}>
      <AppText
        variant="tag"
        maxFontSizeMultiplier={PILL_TEXT_SCALE}
        color={tone}
        center
        numberOfLines={lines}
        ellipsizeMode="middle"
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: "100%",
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
});
