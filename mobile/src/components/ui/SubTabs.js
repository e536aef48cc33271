import { ScrollView, StyleSheet, View } from "react-native";
import { colors, space } from "../../constants/tokens";
import AppText from "./AppText";
import Touchable from "./Touchable";

export default function SubTabs({ options, value, onChange }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.fill}
    >
      <View role="tablist" style={[styles.fill, styles.tabs]}>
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
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  tabs: { flexDirection: "row" },
  bar: {
    flexGrow: 0,
    flexShrink: 0,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: {
    flexGrow: 1,
    minHeight: 45,
    justifyContent: "center",
    paddingHorizontal: space.sm,
    borderBottomWidth: 2,
    borderColor: "transparent",
  },
  selected: { borderColor: colors.accent },
});
