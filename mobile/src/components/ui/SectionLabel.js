import { StyleSheet } from "react-native";
import AppText from "./AppText";
import Row from "./Row";

export default function SectionLabel({ label, right, style }) {
  return (
    <Row spread wrap style={style}>
      <AppText variant="label" role="heading" aria-level={2} style={styles.label}>
        {label}
      </AppText>
      {right}
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1 },
});
