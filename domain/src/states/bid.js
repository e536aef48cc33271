import { gigStatusAt } from "./gig.js";

const biddingClosed = (bid, now) => gigStatusAt(bid.gig, now) !== "open" && "bidding_closed";

export const BID_STATUSES = ["pending", "accepted", "declined", "withdrawn", "expired"];

/** Why a bid ended, where its status does not say it all. */
export const BID_END_REASONS = [
  "filled",
  "gig_changed",
  "gig_cancelled",
  "gig_started",
  "booked_by_offer",
  "act_left",
];

export const bidTable = [
  { action: "accept", from: ["pending"], to: "accepted", by: ["organizer"] },
  { action: "decline", from: ["pending"], to: "declined", by: ["organizer", "system"] },
  { action: "shortlist", from: ["pending"], by: ["organizer"] },
  { action: "revise", from: ["pending"], by: ["talent"], unless: biddingClosed },
  { action: "withdraw", from: ["pending"], to: "withdrawn", by: ["talent", "system"] },
  { action: "expire", from: ["pending"], to: "expired", by: ["system"] },
];

/** The bid as the clock has it, whether or not the expiry job has run. */
export const bidAt = (bid, gig, now) =>
  bid.status === "pending" && now >= gig.startAt
    ? { ...bid, gig, status: "expired", endReason: "gig_started" }
    : { ...bid, gig };
