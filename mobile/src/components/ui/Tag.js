import { StyleSheet, View } from "react-native";
import { radii, tones } from "../../constants/tokens";
import AppText from "./AppText";

export default function Tag({ label, tone = "over", style }) {
  const { fill, border } = tones[tone];
  return (
    <View style={[styles.tag, { backgroundColor: fill, borderColor: border }, style]}>
      <AppText variant="tag" color={tone} center>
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
