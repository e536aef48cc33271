import { DAY } from "../time.js";

export const LIVE_OFFER_STATUSES = ["sent", "countered"];

export const OFFER_STATUSES = [
  ...LIVE_OFFER_STATUSES,
  "accepted",
  "declined",
  "withdrawn",
  "expired",
];

/** Why an offer ended with neither side answering it, and the action that ends it. */
export const OFFER_ENDINGS = {
  timed_out: "expire",
  filled: "expire",
  gig_changed: "expire",
  gig_cancelled: "withdraw",
  already_booked: "expire",
  act_left: "decline",
  organizer_left: "withdraw",
};

const counterStands = (offer) => !offer.counterLeftBehind && "counter_stands";

export const offerTable = [
  { action: "accept", from: ["sent"], to: "accepted", by: ["talent"] },
  { action: "decline", from: ["sent"], to: "declined", by: ["talent"] },
  { action: "counter", from: ["sent"], to: "countered", by: ["talent"] },
  { action: "accept", from: ["countered"], to: "accepted", by: ["organizer"] },
  { action: "decline", from: ["countered"], to: "declined", by: ["organizer"] },
  { action: "withdraw", from: LIVE_OFFER_STATUSES, to: "withdrawn", by: ["organizer", "system"] },
  // A counter binds the act, unless the representative who made it has since gone.
  {
    action: "withdraw-counter",
    from: ["countered"],
    to: "withdrawn",
    by: ["talent"],
    unless: counterStands,
  },
  { action: "decline", from: LIVE_OFFER_STATUSES, to: "declined", by: ["system"] },
  { action: "expire", from: LIVE_OFFER_STATUSES, to: "expired", by: ["system"] },
];

/** The side that must answer, or null once the offer has ended. */
export const turnOf = ({ status }) => ({ sent: "talent", countered: "organizer" })[status] ?? null;

/** A counter replaces the offer. */
export const standingAmount = (offer) => offer.counterAmount ?? offer.amount;

/** The offer as the clock has it, whether or not the expiry job has run. */
export const offerAt = (offer, now) =>
  turnOf(offer) && now >= new Date(offer.expiresAt)
    ? { ...offer, status: "expired", endReason: "timed_out", endedAt: offer.expiresAt }
    : offer;

/** A side is reminded when a quarter of its time is left, or a day if that is less. */
export function reminderTime({ createdAt, counteredAt, expiresAt }) {
  const timeToAnswer = expiresAt - (counteredAt ?? createdAt);
  return new Date(expiresAt - Math.min(DAY, timeToAnswer / 4));
}
