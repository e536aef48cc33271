import { StyleSheet } from "react-native";
import { space } from "../../constants/tokens";
import { textScale } from "../../lib/textScale";
import AppText from "./AppText";
import Column from "./Column";
import Row from "./Row";

/** `right` drops under the text when it would leave too little room for a word. */
export default function TitleBlock({ title, subtitle, right, color, lines = 2 }) {
  const numberOfLines = Math.round(lines * textScale);
  const text = (
    <Column gap={1} grow={!right} style={right && styles.besideRight}>
      <AppText variant="strong" color={color} numberOfLines={numberOfLines}>
        {title}
      </AppText>
      {subtitle ? (
        <AppText variant="caption" color={color} numberOfLines={numberOfLines}>
          {subtitle}
        </AppText>
      ) : null}
    </Column>
  );
  if (!right) return text;
  return (
    <Row wrap gap={space.md} rowGap={space.xs} style={styles.both}>
      {text}
      {right}
    </Row>
  );
}

const styles = StyleSheet.create({
  both: { flex: 1 },
  besideRight: { flexGrow: 1, flexShrink: 1, flexBasis: 112 * textScale },
});
