import { DefaultTheme } from "@react-navigation/native";
import { MD3LightTheme, configureFonts } from "react-native-paper";
import { colors, fonts } from "./tokens";

export const paperTheme = {
  ...MD3LightTheme,
  fonts: configureFonts({ config: { fontFamily: fonts.medium } }),
  colors: {
    ...MD3LightTheme.colors,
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
      Object.keys(MD3LightTheme.colors.elevation).map((level) => [level, colors.card]),
    ),
  },
};

export const navigationTheme = {
  ...DefaultTheme,
  colors: {
    primary: colors.accentText,
    background: colors.page,
    card: colors.card,
    text: colors.title,
    border: colors.border,
    notification: colors.badge,
  },
};
