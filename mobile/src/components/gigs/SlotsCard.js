import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/useFormat";
import { AppText, Card, Figure, Meter, Row, TextButton } from "../ui";
import { biddingState } from "./biddingState";

export default function SlotsCard({ gig, onReopen }) {
  const { t } = useTranslation("gigs");
  const format = useFormat();
  const budget = format.moneyRange(gig.budgetMin, gig.budgetMax, gig.currency);
  return (
    <Card testID="slots" gap={10}>
      <Row spread wrap>
        <Figure label={t("slotsFilled")} value={t("xOfY", { x: gig.slotsFilled, y: gig.slots })} />
        <Figure
          align="flex-end"
          style={{ marginLeft: "auto" }}
          label={t("committed")}
          value={format.money(gig.committed, gig.currency)}
        />
      </Row>
      <Meter label={t("slotsFilled")} value={gig.slotsFilled} max={gig.slots} />
      <Row spread wrap>
        <AppText variant="caption">{biddingState(gig, t, format)}</AppText>
        {gig.actions.includes("reopen") ? (
          <TextButton inline label={t("reopen.action")} onPress={onReopen} />
        ) : (
          <AppText variant="caption">{t("perSlot", { budget })}</AppText>
        )}
      </Row>
    </Card>
  );
}
