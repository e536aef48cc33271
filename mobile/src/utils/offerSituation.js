import { eventFacts } from "./eventFacts";

export const offerFacts = (format, offer) =>
  eventFacts(format, { ...offer, startAt: offer.eventDate });

export const isMyTurn = (offer) => offer.actions.includes("accept");

/** Names where an offer stands for this user, as a key under `situations` in the offers locale. */
export function situationOf(offer) {
  const isCounter = offer.counterAmount !== null;
  if (offer.actions.includes("withdraw-counter")) return "leftBehind";
  if (isMyTurn(offer)) return isCounter ? "answerCounter" : "answerOffer";
  if (offer.turn) return isCounter ? "awaitingOrganizer" : "awaitingAct";
  if (offer.endReason) return offer.endReason;
  if (offer.status === "declined" && isCounter) return "counterDeclined";
  if (offer.status === "withdrawn" && offer.history.at(-1).side === "talent")
    return "counterWithdrawn";
  return offer.status;
}
