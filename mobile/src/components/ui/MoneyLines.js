import { StyleSheet } from "react-native";
import { colors, space } from "../../constants/tokens";
import { useFormat } from "../../hooks/useFormat";
import AppText from "./AppText";
import Column from "./Column";
import Row from "./Row";

const SIGNS = { "+": "+\u00a0", "-": "−\u00a0" };

/** Lines are `{ label, amount }`, optionally with `sign` "+" or "-", or `{ label, text }`. */
export default function MoneyLines({ currency, lines = [], total }) {
  const format = useFormat();
  const shown = lines.filter(Boolean);
  const textOf = ({ text, amount, sign }) =>
    text ?? `${SIGNS[sign] ?? ""}${format.money(amount, currency)}`;
  return (
    <Column gap={space.sm}>
      {shown.map((line) => (
        <Row key={line.label} spread>
          <AppText style={styles.label}>{line.label}</AppText>
          <AppText variant="value" color={line.sign === "-" ? "danger" : "title"}>
            {textOf(line)}
          </AppText>
        </Row>
      ))}
      {total ? (
        <Row spread style={shown.length > 0 && styles.ruled}>
          <AppText variant="value" style={styles.label}>
            {total.label}
          </AppText>
          <AppText variant="amount" color="accentText">
            {textOf(total)}
          </AppText>
        </Row>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1 },
  ruled: { paddingTop: 10, borderTopWidth: 1, borderColor: colors.border },
});
