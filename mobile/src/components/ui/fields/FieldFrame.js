import { StyleSheet } from "react-native";
import { textScale } from "../../../lib/textScale";
import AppText from "../AppText";
import Column from "../Column";

export default function FieldFrame({ label, hint, error, grow, children }) {
  return (
    <Column gap={6} style={grow && styles.sharing}>
      {label ? <AppText variant="label">{label}</AppText> : null}
      {children}
      {error ? (
        <AppText variant="fact" color="danger" aria-live="polite">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? <AppText variant="caption">{hint}</AppText> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  // In a row that wraps, large text gives each field a line of its own.
  sharing: { flexGrow: 1, flexShrink: 1, flexBasis: 100 * textScale },
});
