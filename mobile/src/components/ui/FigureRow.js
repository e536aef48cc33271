import { StyleSheet } from "react-native";
import Figure from "./Figure";
import Row from "./Row";

/** Three figures in columns that line up from card to card, while they fit. */
export default function FigureRow({ figures }) {
  return (
    <Row spread wrap align="flex-start">
      {figures.map((figure) => (
        <Figure key={figure.label} variant="amount" style={styles.column} {...figure} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  column: { minWidth: "28%" },
});
