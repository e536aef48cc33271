const started = (gig, now) => now >= gig.startAt && "event_started";
const hasBookings = (gig) => gig.slotsFilled > 0 && "gig_has_bookings";

export const GIG_STATUSES = ["open", "closed", "filled", "cancelled"];

export const gigTable = [
  { action: "edit", from: ["open", "closed", "filled"], by: ["organizer"], unless: started },
  { action: "close", from: ["open"], to: "closed", by: ["organizer", "system"] },
  { action: "reopen", from: ["closed"], to: "open", by: ["organizer"], unless: started },
  {
    action: "cancel",
    from: ["open", "closed", "filled"],
    to: "cancelled",
    by: ["organizer"],
    unless: hasBookings,
  },
  // When its organizer leaves, any booking that still holds a slot has been settled.
  { action: "abandon", from: ["open", "closed"], to: "cancelled", by: ["system"] },
  // The deadline closes bidding, not accepting, so a closed gig can still fill.
  { action: "fill", from: ["open", "closed"], to: "filled", by: ["system"] },
  { action: "vacate", from: ["filled"], to: "closed", by: ["system"] },
];

/** The status as the clock has it, whether or not the closing job has run. */
export const gigStatusAt = (gig, now) =>
  gig.status === "open" && now >= new Date(gig.bidDeadline) ? "closed" : gig.status;
