import { standingAmount } from "@talent-booking/domain/states/offer";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/useFormat";
import { useUser } from "../../hooks/useUser";
import { openScreen } from "../../lib/navigation";
import { offerFacts } from "../../utils/offerSituation";
import { shortName } from "../../utils/shortName";
import { ListCard, StatusPill } from "../ui";
import OfferTurnTags from "./OfferTurnTags";

export default function OfferCard({ offer }) {
  const format = useFormat();
  const { t } = useTranslation("offers");
  const { role } = useUser();
  const names = {
    act: shortName(offer.talent.stageName),
    organizer: offer.organizer.name,
    city: offer.city,
  };
  return (
    <ListCard
      testID="offer-card"
      title={offer.title}
      subtitle={t(`row.${role}`, names)}
      right={<StatusPill kind="offer" status={offer.status} />}
      facts={offerFacts(format, offer)}
      amount={format.money(standingAmount(offer), offer.currency)}
      onPress={() => openScreen(`/offer/${offer.id}`)}
    >
      {offer.turn ? <OfferTurnTags offer={offer} /> : null}
    </ListCard>
  );
}
