import { useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { colors, sizes, space } from "../../../constants/tokens";
import { growWithText, noFocusRing } from "../../../lib/platformStyles";
import { pillStyles } from "./pillStyles";

export default function PillInput({
  label,
  invalid,
  left,
  right,
  button,
  onBlur,
  style,
  ...props
}) {
  const [focused, setFocused] = useState(false);
  return (
    <View
      style={[
        pillStyles.pill,
        focused && pillStyles.focused,
        invalid && pillStyles.invalid,
        button && styles.besideButton,
        style,
      ]}
    >
      {left}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        placeholderTextColor={colors.muted}
        maxFontSizeMultiplier={2}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          onBlur?.();
        }}
        style={[pillStyles.text, styles.input, props.multiline && styles.multiline, noFocusRing]}
        {...props}
      />
      {right}
      {button}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    minWidth: 56,
    minHeight: sizes.control - 2,
    paddingHorizontal: 0,
    paddingVertical: space.sm,
  },
  multiline: {
    minHeight: 92,
    paddingVertical: space.md,
    textAlignVertical: "top",
    ...growWithText,
  },
  besideButton: { paddingRight: 2 },
});
