import { StyleSheet } from "react-native";
import { sizes } from "../../constants/tokens";
import AppText from "./AppText";
import Touchable from "./Touchable";

/** `inline` keeps the full target while taking up only a line of text. */
export default function TextButton({
  label,
  color = "accentText",
  inline,
  underlined,
  style,
  ...props
}) {
  return (
    <Touchable style={[styles.target, inline && styles.inline, style]} {...props}>
      <AppText variant="value" color={color} center style={underlined && styles.underlined}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.target, minWidth: sizes.target, justifyContent: "center" },
  underlined: { textDecorationLine: "underline" },
  inline: { marginVertical: -12, alignItems: "flex-end" },
});
