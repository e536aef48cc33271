import { POINTS } from "@talent-booking/domain/matching";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { space } from "../../constants/tokens";
import { useFormat } from "../../hooks/useFormat";
import { useSearcher } from "../../hooks/useSearcher";
import { isTextLarge } from "../../lib/largeText";
import { textScale } from "../../lib/textScale";
import { feeRangeText } from "../../utils/feeRangeText";
import { AppText, Card, Column, Meter, Row, TextButton } from "../ui";
import PreferencesSheet from "./PreferencesSheet";

/** For each part of the score, the sentence that says where its points went. */
function reasonsFor(gig, { act, origin, distanceKm, inRadius, budgetFit }, t, format) {
  return {
    category: t("score.why.category", { category: t(`category:${gig.category}`) }),
    distance: t(inRadius ? "score.why.distance" : "score.why.outside", {
      distance: format.distance(distanceKm),
      place: origin?.isDevice ? t("where.you") : (origin?.name ?? act.city),
      radius: format.distance(act.travelRadiusKm),
    }),
    budget: t(`score.why.${budgetFit}`, {
      range: feeRangeText(act, format, t),
      gigCurrency: gig.currency,
      actCurrency: act.currency,
    }),
  };
}

export default function ScoreBreakdownCard({ gig, talentId }) {
  const { t } = useTranslation("discover");
  const format = useFormat();
  const { matchOf, acts } = useSearcher();
  const [isEditing, setEditing] = useState(false);
  const match = matchOf(gig, talentId);
  if (!match) return null;

  const reasons = reasonsFor(gig, match, t, format);
  const heading = { score: Math.round(match.score), act: match.act.stageName };
  return (
    <Card label={t(acts.length > 1 ? "score.headingFor" : "score.heading", heading)} gap={space.sm}>
      {Object.entries(POINTS).map(([part, most]) => {
        const points = Math.round(match.points[part]);
        return (
          <Column key={part} gap={2}>
            <Row wrap gap={space.md} rowGap={0}>
              <AppText style={styles.name}>{t(`score.parts.${part}`)}</AppText>
              <Meter
                label={t(`score.parts.${part}`)}
                value={points}
                max={most}
                style={styles.meter}
              />
              <AppText variant="value" style={styles.points}>{`${points}/${most}`}</AppText>
            </Row>
            {points < most ? <AppText variant="caption">{reasons[part]}</AppText> : null}
          </Column>
        );
      })}
      {match.budgetFit === "noRange" ? (
        <TextButton label={t("score.setFees")} onPress={() => setEditing(true)} />
      ) : null}
      {isEditing ? <PreferencesSheet act={match.act} onClose={() => setEditing(false)} /> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  name: { minWidth: isTextLarge ? "100%" : 100 },
  meter: { flex: 1 },
  points: { minWidth: 46 * textScale, textAlign: "right" },
});
