import { StyleSheet, View } from "react-native";
import { colors, radii, sizes, space } from "../../constants/tokens";
import AppText from "./AppText";
import Touchable from "./Touchable";

export default function Segmented({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && styles.chosen]}
          >
            <AppText variant="value" color={chosen ? "onAccent" : "body"} center>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: "row",
    padding: 2,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  segment: {
    flex: 1,
    minHeight: sizes.target,
    justifyContent: "center",
    paddingHorizontal: space.sm,
    borderRadius: radii.pill,
  },
  chosen: { backgroundColor: colors.accentText },
});
