import { StyleSheet } from "react-native";
import { fonts, radii, space, tones } from "../../constants/tokens";
import { isTextLarge } from "../../lib/largeText";
import { textScale } from "../../lib/textScale";
import AppText from "./AppText";
import Card from "./Card";
import Column from "./Column";
import Row from "./Row";
import TextButton from "./TextButton";

/** Says whose turn it is, or warns. `action` is `{ label, onPress }`. */
export default function Banner({ tone = "info", icon: Icon, title, message, action, ...props }) {
  return (
    <Card tone={tone} style={styles.banner} {...props}>
      {Icon ? <Icon size={20} color={tones[tone].text} /> : null}
      <Row wrap gap={space.md} style={styles.rest}>
        <Column gap={1} style={styles.words}>
          {title ? (
            <AppText variant="value" color={tone} style={styles.title}>
              {title}
            </AppText>
          ) : null}
          {message ? (
            <AppText variant="fact" color={tone}>
              {message}
            </AppText>
          ) : null}
        </Column>
        {action ? <TextButton inline underlined={isTextLarge} color={tone} {...action} /> : null}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: 14,
    paddingVertical: space.md,
    borderRadius: radii.nested,
  },
  rest: { flex: 1 },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 150 * textScale },
  title: { fontFamily: fonts.heavy },
});
