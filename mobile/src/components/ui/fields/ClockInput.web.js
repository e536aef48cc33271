import { StyleSheet, unstable_createElement as createElement } from "react-native";
import { colors } from "../../../constants/tokens";
import { pillStyles } from "./pillStyles";

export default function ClockInput({ mode, label, value, onChange, invalid }) {
  return createElement("input", {
    type: mode,
    value: value ?? "",
    max: mode === "date" ? "2999-12-31" : undefined,
    "aria-label": label,
    "aria-invalid": invalid,
    onChange: (event) => onChange(event.target.value),
    style: [
      pillStyles.pill,
      pillStyles.text,
      styles.input,
      !value && styles.empty,
      invalid && pillStyles.invalid,
    ],
  });
}

const styles = StyleSheet.create({
  input: {
    flexGrow: 0,
    flexBasis: "auto",
    width: "100%",
    gap: 0,
    paddingLeft: 14,
    paddingRight: 10,
    boxSizing: "border-box",
    borderStyle: "solid",
    fontSize: 14,
  },
  empty: { color: colors.muted },
});
