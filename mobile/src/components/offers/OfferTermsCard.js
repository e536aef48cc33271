import { standingAmount } from "@talent-booking/domain/states/offer";
import MapPin from "lucide-react-native/icons/map-pin";
import { useTranslation } from "react-i18next";
import { space } from "../../constants/tokens";
import { useFormat } from "../../hooks/useFormat";
import { useUser } from "../../hooks/useUser";
import { offerFacts } from "../../utils/offerSituation";
import { AppText, Card, Column, Divider, Facts, Figure, Row, StatusPill, Tag } from "../ui";
import OfferMoneyLines from "./OfferMoneyLines";

export default function OfferTermsCard({ offer }) {
  const { t } = useTranslation("offers");
  const format = useFormat();
  const context = useUser().role;
  const { availability, inRadius, turn, bookingId } = offer;
  const figure = bookingId ? "agreed" : offer.counterAmount ? "countered" : "offered";
  const distance = format.distance(offer.distanceKm);
  const venue = { icon: MapPin, text: `${offer.venueName}, ${offer.city}` };

  return (
    <Card>
      <Row spread wrap align="flex-start">
        <Figure
          variant="hero"
          label={t(`figure.${figure}`)}
          value={format.money(standingAmount(offer), offer.currency)}
        />
        <StatusPill kind="offer" status={offer.status} />
      </Row>
      <Column gap={space.sm}>
        <AppText variant="strong">{offer.title}</AppText>
        <Facts items={[...offerFacts(format, offer), venue]} />
        {turn && (availability || !inRadius) ? (
          <Row wrap gap={6}>
            {availability ? (
              <Tag
                tone={availability === "free" ? "done" : "waiting"}
                label={t(`tags.${availability}`)}
              />
            ) : null}
            {inRadius ? null : (
              <Tag tone="waiting" label={t("tags.outsideRadius", { context, distance })} />
            )}
          </Row>
        ) : null}
      </Column>
      {offer.details ? <AppText selectable>{offer.details}</AppText> : null}
      {turn || bookingId ? (
        <>
          <Divider />
          <OfferMoneyLines offer={offer} />
        </>
      ) : null}
    </Card>
  );
}
