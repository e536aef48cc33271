import { standingAmount } from "@talent-booking/domain/states/offer";

/** A notice about an offer that carries its act's `stageName`. It goes to both sides unless `to` says otherwise. */
export function offerNotice(offer, event, to) {
  const { id, organizerId, talentId, stageName, title, currency, timeZone, expiresAt } = offer;
  return {
    to: to ?? { organizerId, talentId },
    kind: `offers.${event}`,
    subject: { type: "offer", id },
    values: {
      act: stageName,
      amount: standingAmount(offer),
      note: offer.declineReason,
      title,
      currency,
      timeZone,
      expiresAt,
    },
  };
}
