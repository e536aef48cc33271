import AppText from "./AppText";
import Column from "./Column";

export default function TitleBlock({ title, subtitle, color, lines = 2 }) {
  return (
    <Column gap={1} grow>
      <AppText variant="strong" color={color} numberOfLines={lines}>
        {title}
      </AppText>
      {subtitle ? (
        <AppText variant="caption" color={color} numberOfLines={lines}>
          {subtitle}
        </AppText>
      ) : null}
    </Column>
  );
}
