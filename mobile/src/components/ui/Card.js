import { StyleSheet, View } from "react-native";
import { colors, radii, shadows, space, tones } from "../../constants/tokens";
import SectionLabel from "./SectionLabel";
import Touchable from "./Touchable";

export default function Card({ label, right, tone, gap = space.md, style, children, ...props }) {
  const Container = props.onPress ? Touchable : View;
  const tint = tone && { backgroundColor: tones[tone].fill, borderColor: tones[tone].border };
  return (
    <Container style={[styles.card, { gap }, tint, style]} {...props}>
      {label ? <SectionLabel label={label} right={right} /> : null}
      {children}
    </Container>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: space.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
});
