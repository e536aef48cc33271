import { PixelRatio } from "react-native";

/** How much larger than usual this person likes their text. */
export const textScale = Math.max(1, PixelRatio.getFontScale());
