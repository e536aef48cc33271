import { standingAmount } from "@talent-booking/domain/states/offer";
import { useTranslation } from "react-i18next";
import { useUser } from "../../hooks/useUser";
import ChargeLines from "../bids/ChargeLines";
import TakeHomeLines from "../bids/TakeHomeLines";

/** What the standing amount costs the organizer, or leaves the act. */
export default function OfferMoneyLines({ offer }) {
  const { t } = useTranslation("bids");
  const { currency, commissionPct } = offer;
  const amount = standingAmount(offer);
  if (useUser().role === "organizer") return <ChargeLines fee={amount} currency={currency} />;
  return (
    <TakeHomeLines
      {...{ amount, currency, commissionPct }}
      actName={offer.talent.stageName}
      lines={[commissionPct > 0 && { label: t("money.fee"), amount }]}
    />
  );
}
