import { Text } from "react-native";
import { colors, tones, typography } from "../../constants/tokens";
import { textBox } from "../../lib/platformStyles";

/** `color` names one of the tokens' colours or tones. */
export default function AppText({ variant = "body", color, center, style, ...props }) {
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[
        typography[variant],
        textBox,
        color && { color: colors[color] ?? tones[color].text },
        center && { textAlign: "center" },
        style,
      ]}
      {...props}
    />
  );
}
