import { StyleSheet } from "react-native";
import { colors, fonts, radii, sizes, space } from "../../../constants/tokens";

export const pillStyles = StyleSheet.create({
  pill: {
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: space.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.inputOutline,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accentText, boxShadow: `0 0 0 1px ${colors.accentText}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  text: { flex: 1, minWidth: 0, fontFamily: fonts.semibold, fontSize: 15, color: colors.title },
});
