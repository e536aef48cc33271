import { StyleSheet } from "react-native";
import { space } from "../../constants/tokens";
import AppText from "./AppText";
import Button from "./Button";
import Column from "./Column";
import IconSquare from "./IconSquare";

/** Says why there is nothing, and what to do next. `action` holds a button's props. */
export default function EmptyNotice({ icon, tone, title, message, action, compact, children }) {
  return (
    <Column style={[styles.notice, compact && styles.compact]}>
      {icon ? <IconSquare icon={icon} tone={tone} size={compact ? 44 : 56} /> : null}
      <Column gap={space.xs}>
        <AppText variant={compact ? "strong" : "title"} center>
          {title}
        </AppText>
        {message ? <AppText center>{message}</AppText> : null}
      </Column>
      {action ? <Button compact={compact} style={styles.action} {...action} /> : null}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { alignItems: "center", paddingHorizontal: space.xl, paddingVertical: 48 },
  compact: { paddingHorizontal: space.sm, paddingVertical: space.sm },
  action: { marginTop: space.xs, paddingHorizontal: space.xl },
});
