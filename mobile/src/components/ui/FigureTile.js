import { StyleSheet } from "react-native";
import { radii } from "../../constants/tokens";
import { textScale } from "../../lib/textScale";
import Card from "./Card";
import Figure from "./Figure";
import IconSquare from "./IconSquare";

export default function FigureTile({ icon, tone, label, value, children, ...props }) {
  return (
    <Card gap={10} style={styles.tile} {...props}>
      <IconSquare icon={icon} tone={tone} />
      <Figure label={label} value={value} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexShrink: 1, flexBasis: 110 * textScale, borderRadius: radii.tile },
});
