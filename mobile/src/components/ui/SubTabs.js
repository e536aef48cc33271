import { StyleSheet, View } from "react-native";
import { colors, space } from "../../constants/tokens";
import AppText from "./AppText";
import Touchable from "./Touchable";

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
            <AppText variant="label" color={selected ? "accentText" : "muted"} center>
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
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 45,
    justifyContent: "center",
    paddingHorizontal: space.sm,
    borderBottomWidth: 2,
    borderColor: "transparent",
  },
  selected: { borderColor: colors.accent },
});
