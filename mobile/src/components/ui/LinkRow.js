import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet, View } from "react-native";
import { colors, sizes, space } from "../../constants/tokens";
import IconSquare from "./IconSquare";
import TitleBlock from "./TitleBlock";
import Touchable from "./Touchable";

export default function LinkRow({ icon, tone, left, title, subtitle, right, lines, ...props }) {
  const Container = props.onPress ? Touchable : View;
  return (
    <Container style={styles.row} {...props}>
      {icon ? <IconSquare icon={icon} tone={tone} /> : left}
      <TitleBlock title={title} subtitle={subtitle} lines={lines} right={right} />
      {right == null && props.onPress ? (
        <ChevronRight size={sizes.icon} color={colors.muted} />
      ) : null}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.target, flexDirection: "row", alignItems: "center", gap: space.md },
});
