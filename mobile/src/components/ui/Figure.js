import AppText from "./AppText";
import Column from "./Column";

export default function Figure({ label, value, variant = "figure", color, align, style }) {
  return (
    <Column gap={2} style={[{ alignItems: align, flexShrink: 1 }, style]}>
      <AppText variant="label">{label}</AppText>
      <AppText variant={variant} color={color}>
        {value}
      </AppText>
    </Column>
  );
}
