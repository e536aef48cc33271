import { DefaultTheme as navigationDefaults } from "@react-navigation/native";
import { DefaultTheme as paperDefaults, configureFonts } from "react-native-paper";
import { colors, fonts } from "./tokens";

export const paperTheme = {
  ...paperDefaults,
  fonts: configureFonts({ config: { fontFamily: fonts.medium } }),
  colors: {
    ...paperDefaults.colors,
    primary: colors.accentText,
    primaryContainer: colors.tint,
    background: colors.page,
    surface: colors.card,
    surfaceVariant: colors.border,
    onSurface: colors.title,
    onSurfaceVariant: colors.body,
    outline: colors.inputOutline,
    outlineVariant: colors.divider,
    error: colors.danger,
    backdrop: colors.scrim,
    elevation: Object.fromEntries(
      Object.keys(paperDefaults.colors.elevation).map((level) => [level, colors.card]),
    ),
  },
};

export const navigationTheme = {
  ...navigationDefaults,
  colors: {
    primary: colors.accentText,
    background: colors.page,
    card: colors.card,
    text: colors.title,
    border: colors.border,
    notification: colors.badge,
  },
};
