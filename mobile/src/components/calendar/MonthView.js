import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { colors, tones } from "../../constants/tokens";
import { useActColors } from "../../hooks/useActColors";
import { AppText, MonthCalendar, Row, Spinner } from "../ui";
import EntryMark, { markStyle } from "./EntryMark";

const KINDS = ["confirmed", "pending", "blocked"];

export default function MonthView({ calendar }) {
  const { t } = useTranslation("calendar");
  const colorOf = useActColors();

  function markOf(entries) {
    const byKind = KINDS.map((kind) => entries.filter((entry) => entry.kind === kind));
    const hasClash = entries.some(({ clash }) => clash);
    const counts = byKind.map(
      ({ length }, index) => length > 0 && t(`counts.${KINDS[index]}`, { count: length }),
    );
    return {
      dots: byKind.flat().map(({ kind, talentId }) => markStyle(kind, colorOf(talentId), 6)),
      tone: hasClash ? "failed" : undefined,
      label: [...counts, hasClash && t("clash")].filter(Boolean).join(", "),
    };
  }

  const key = [
    ...KINDS.map((kind) => ({ kind, color: colors.body, label: t(`kinds.${kind}`) })),
    { kind: "confirmed", color: tones.failed.border, size: 14, label: t("clash") },
  ];

  return (
    <>
      <MonthCalendar
        initialMonth={calendar.month}
        marks={Object.fromEntries([...calendar.days].map(([day, all]) => [day, markOf(all)]))}
        selected={calendar.day}
        onSelect={calendar.toggleDay}
        onMonthChange={calendar.setMonth}
      />
      {calendar.query.isLoading ? (
        <Row style={styles.key}>
          <Spinner />
          <AppText variant="caption">{t("common:loading")}</AppText>
        </Row>
      ) : (
        <Row wrap gap={10} rowGap={4} style={styles.key}>
          {key.map(({ label, ...mark }) => (
            <Row key={label} gap={4}>
              <EntryMark {...mark} />
              <AppText variant="caption">{label}</AppText>
            </Row>
          ))}
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  key: { justifyContent: "center" },
});
