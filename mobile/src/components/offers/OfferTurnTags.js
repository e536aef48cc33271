import { DAY } from "@talent-booking/domain/time";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/useFormat";
import { useTimeLeft } from "../../hooks/useTimeLeft";
import { isMyTurn } from "../../utils/offerSituation";
import { Row, Tag } from "../ui";

const endsToday = (offer) => new Date(offer.expiresAt) - Date.now() < DAY;

/** Whose turn a live offer is, and for how long. */
export default function OfferTurnTags({ offer }) {
  const { t } = useTranslation("offers");
  const format = useFormat();
  const { left } = useTimeLeft(offer.expiresAt);
  const mine = isMyTurn(offer);
  return (
    <Row wrap gap={6}>
      <Tag tone={mine ? "waiting" : "over"} label={t(mine ? "turn.yours" : `turn.${offer.turn}`)} />
      <Tag tone={mine && endsToday(offer) ? "failed" : "over"} label={left} />
      {offer.counterAmount ? (
        <Tag label={t("tags.was", { amount: format.money(offer.amount, offer.currency) })} />
      ) : null}
      {offer.warnings.length > 0 ? <Tag tone="waiting" label={t("tags.overlap")} /> : null}
    </Row>
  );
}
