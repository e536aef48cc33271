import { StyleSheet, View } from "react-native";
import { colors, radii, sizes, tones } from "../../constants/tokens";
import { useFormat } from "../../hooks/useFormat";
import AppText from "./AppText";
import Row from "./Row";
import Touchable from "./Touchable";

/** A dot is the name of a tone, or a style of its own. */
const dotStyle = (dot) => (typeof dot === "string" ? { backgroundColor: tones[dot].text } : dot);

export default function CalendarDay({ date, state, marking, onPress }) {
  const format = useFormat();
  const { dots = [], tone, label, selected } = marking ?? {};
  const isDisabled = state === "disabled";
  const ink = selected ? "onAccent" : (tone ?? (isDisabled ? "outline" : "title"));
  return (
    <Touchable
      label={[format.date(date.dateString), label].filter(Boolean).join(", ")}
      disabled={isDisabled}
      onPress={() => onPress(date)}
      style={styles.target}
    >
      <View
        style={[
          styles.disc,
          state === "today" && styles.today,
          tone && { backgroundColor: tones[tone].fill },
          selected && styles.selected,
        ]}
      >
        <AppText variant="value" color={ink} maxFontSizeMultiplier={1.3}>
          {date.day}
        </AppText>
        <Row gap={2} style={styles.dots}>
          {dots.slice(0, 3).map((dot, index) => (
            <View
              key={index}
              style={[styles.dot, selected ? styles.dotOnSelected : dotStyle(dot)]}
            />
          ))}
        </Row>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { width: "100%", height: sizes.target, alignItems: "center", justifyContent: "center" },
  disc: {
    width: 38,
    height: 38,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
  today: { borderWidth: 1, borderColor: colors.accent },
  selected: { backgroundColor: colors.accentText },
  dots: { position: "absolute", bottom: 4 },
  dotOnSelected: { backgroundColor: colors.onAccent },
  dot: { width: 4, height: 4, borderRadius: 2 },
});
