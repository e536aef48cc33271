import Check from "lucide-react-native/icons/check";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { colors, radii, space, tones } from "../../constants/tokens";
import { AppText, Column, Row } from "../ui";

const MARKS = { done: Check, stopped: X };

export default function TimelineStep({ title, notes, state, isLast }) {
  const { t } = useTranslation("bookings");
  const Mark = MARKS[state];
  return (
    <Row role="listitem" gap={space.md} align="stretch">
      <View style={styles.rail}>
        <View
          role="img"
          aria-label={t(`timeline.states.${state}`)}
          style={[styles.disc, styles[state]]}
        >
          {Mark ? <Mark size={12} strokeWidth={3} color={colors.onAccent} /> : null}
        </View>
        {isLast ? null : <View style={[styles.line, state === "done" && styles.done]} />}
      </View>
      <Column gap={1} grow style={!isLast && styles.spaced}>
        <AppText variant="value" color={state === "ahead" ? "muted" : "title"}>
          {title}
        </AppText>
        {notes.filter(Boolean).map((note, index) => (
          <AppText key={index} variant="caption">
            {note}
          </AppText>
        ))}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  rail: { alignItems: "center" },
  disc: {
    width: 20,
    height: 20,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
  done: { backgroundColor: colors.accent },
  stopped: { backgroundColor: colors.danger },
  current: { borderWidth: 6, borderColor: tones.info.text },
  ahead: { borderWidth: 1.5, borderColor: colors.outline },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  spaced: { paddingBottom: 14 },
});
