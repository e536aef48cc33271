import { StyleSheet, View } from "react-native";
import { colors, fonts } from "../../constants/tokens";
import { AppText, Touchable } from "../ui";

export default function DrawerRow({ icon: Icon, label, isActive, danger, onPress }) {
  const ink = danger ? "danger" : isActive ? "accentText" : "body";
  return (
    <Touchable onPress={onPress} style={[styles.row, isActive && styles.active]}>
      {isActive ? <View style={styles.bar} /> : null}
      <Icon size={20} color={colors[ink]} />
      <AppText variant="strong" color={ink} style={!isActive && styles.idle}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 50,
    flexDirection: "row",
    alignItems: "center",
    gap: 14,
    paddingHorizontal: 22,
  },
  active: { backgroundColor: colors.tint },
  idle: { fontFamily: fonts.semibold },
  bar: {
    position: "absolute",
    left: 0,
    top: 6,
    bottom: 6,
    width: 4,
    borderTopRightRadius: 4,
    borderBottomRightRadius: 4,
    backgroundColor: colors.accentText,
  },
});
