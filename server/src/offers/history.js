import { standingAmount } from "@talent-booking/domain/states/offer";

function sideThatEnded({ endedByUserId, organizerId }) {
  if (!endedByUserId) return "system";
  return endedByUserId === organizerId ? "organizer" : "talent";
}

/** An offer has three steps at most, so its own columns are its history. */
export function historyOf(offer) {
  return [
    {
      status: "sent",
      at: offer.createdAt,
      side: "organizer",
      userId: offer.organizerId,
      name: offer.organizer.name,
      amount: offer.amount,
      note: "",
    },
    offer.counteredAt && {
      status: "countered",
      at: offer.counteredAt,
      side: "talent",
      userId: offer.counteredByUserId,
      name: offer.counteredByName,
      amount: offer.counterAmount,
      note: offer.counterNote,
    },
    offer.endedAt && {
      status: offer.status,
      at: offer.endedAt,
      side: sideThatEnded(offer),
      userId: offer.endedByUserId,
      name: offer.endedByName,
      amount: standingAmount(offer),
      note: offer.declineReason,
    },
  ].filter(Boolean);
}
