import { StyleSheet, View } from "react-native";
import { space } from "../../constants/tokens";
import { textScale } from "../../lib/textScale";
import AppText from "./AppText";
import Card from "./Card";
import Facts from "./Facts";
import Row from "./Row";
import TitleBlock from "./TitleBlock";
import Touchable from "./Touchable";

/** `corner` and `actions` hold buttons, so they stay outside the part that opens the record. */
export default function ListCard({
  title,
  subtitle,
  left,
  right,
  corner,
  facts = [],
  amount,
  actions,
  onPress,
  children,
  ...props
}) {
  const Body = onPress ? Touchable : View;
  return (
    <Card gap={0} style={styles.card} {...props}>
      <Body onPress={onPress} style={styles.body}>
        <Row gap={space.md} style={corner && styles.besideCorner}>
          {left}
          <TitleBlock title={title} subtitle={subtitle} right={right} />
        </Row>
        {facts.length > 0 || amount ? (
          <Row wrap rowGap={space.xs}>
            <Facts items={facts} style={styles.facts} />
            <AppText variant="strong" color="accentText">
              {amount}
            </AppText>
          </Row>
        ) : null}
        {children}
      </Body>
      {corner ? <View style={styles.corner}>{corner}</View> : null}
      {actions ? <Row style={styles.actions}>{actions}</Row> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  body: { padding: space.lg, gap: 10 },
  facts: { flexGrow: 1, flexBasis: 140 * textScale },
  besideCorner: { paddingRight: 28 },
  corner: { position: "absolute", top: space.lg, right: space.xs },
  actions: { paddingHorizontal: space.lg, paddingBottom: space.lg, marginTop: -space.xs },
});
