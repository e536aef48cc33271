import { StyleSheet, View } from "react-native";
import { colors } from "../../constants/tokens";
import AppText from "./AppText";
import Touchable from "./Touchable";

/** Tabs that do not fit go on a second line, so that none is hidden. */
export default function SubTabs({ options, value, onChange }) {
  return (
    <View role="tablist" style={styles.bar}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, selected && styles.selected]}
          >
            <AppText
              variant="label"
              color={selected ? "accentText" : "muted"}
              maxFontSizeMultiplier={1.5}
              center
            >
              {option.count ? `${option.label} ${option.count}` : option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    flexWrap: "wrap",
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: {
    flexGrow: 1,
    minHeight: 45,
    justifyContent: "center",
    paddingHorizontal: 5,
    borderBottomWidth: 2,
    borderColor: "transparent",
  },
  selected: { borderColor: colors.accent },
});
