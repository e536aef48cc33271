import AppText from "../AppText";
import Column from "../Column";

export default function FieldFrame({ label, hint, error, grow, children }) {
  return (
    <Column gap={6} grow={grow}>
      {label ? <AppText variant="label">{label}</AppText> : null}
      {children}
      {error ? (
        <AppText variant="fact" color="danger" aria-live="polite">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? <AppText variant="caption">{hint}</AppText> : null}
    </Column>
  );
}
