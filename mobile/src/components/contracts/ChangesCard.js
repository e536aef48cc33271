import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { space, tones } from "../../constants/tokens";
import { useFormat } from "../../hooks/useFormat";
import { AppText, Card, Column } from "../ui";

/** `changes` are `{ term, before, after }`. Of the clauses, only those that differ are shown. */
export default function ChangesCard({ label, changes, currency }) {
  const { t } = useTranslation("contracts");
  const format = useFormat();
  const writers = {
    fee: (fee) => format.money(fee, currency),
    depositPct: format.percent,
    cancelFeePct: format.percent,
    cancelWindowHours: (count) => t("common:time.span.hours", { count }),
    clauses: (clauses, others) => {
      const own = clauses.filter((clause) => !others.includes(clause));
      const isReordered = own.length === 0 && others.every((clause) => clauses.includes(clause));
      return (isReordered ? clauses : own).join("\n");
    },
  };
  const textOf = (term, value, other) => writers[term]?.(value, other) ?? value;

  return (
    <Card testID="changes" label={label} style={styles.card}>
      {changes.length === 0 ? <AppText>{t("changes.none")}</AppText> : null}
      {changes.map(({ term, before, after }) => {
        const [was, now] = [textOf(term, before, after), textOf(term, after, before)];
        return (
          <Column key={term} gap={2}>
            <AppText variant="value">{t(`terms.${term}`)}</AppText>
            <Column gap={2} style={styles.values}>
              {was ? (
                <AppText color="muted">
                  {t("changes.was")} <AppText style={styles.struck}>{was}</AppText>
                </AppText>
              ) : null}
              <AppText color="muted">
                {t("changes.now")}{" "}
                <AppText variant="value" color="waiting">
                  {now || t("changes.removed")}
                </AppText>
              </AppText>
            </Column>
          </Column>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderColor: tones.waiting.border },
  values: { paddingLeft: space.sm, borderLeftWidth: 3, borderColor: tones.waiting.border },
  struck: { textDecorationLine: "line-through" },
});
