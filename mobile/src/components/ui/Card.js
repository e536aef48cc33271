import { StyleSheet, View } from "react-native";
import { colors, radii, shadows, space, tones } from "../../constants/tokens";
import AppText from "./AppText";
import SectionLabel from "./SectionLabel";
import Touchable from "./Touchable";

/** A card of fields takes a `title`, since a `label` would pass for one of theirs. */
export default function Card({
  title,
  label,
  right,
  tone,
  gap = space.md,
  style,
  children,
  ...props
}) {
  const Container = props.onPress ? Touchable : View;
  const tint = tone && { backgroundColor: tones[tone].fill, borderColor: tones[tone].border };
  return (
    <Container style={[styles.card, { gap }, tint, style]} {...props}>
      {title ? (
        <AppText variant="strong" role="heading" aria-level={2}>
          {title}
        </AppText>
      ) : null}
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
