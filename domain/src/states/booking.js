import { completionTime } from "../time.js";

export const UNPAID_STATUSES = ["draft", "awaiting_signatures", "awaiting_payment"];

/** Paid for and not called off: the statuses that take up an act's date. */
export const SECURED_STATUSES = ["confirmed", "disputed", "performed", "paid_out"];

export const OPEN_STATUSES = [...UNPAID_STATUSES, "confirmed", "disputed"];

export const BOOKING_STATUSES = [...UNPAID_STATUSES, ...SECURED_STATUSES, "cancelled"];

const PARTIES = ["organizer", "talent"];

const started = (booking, now) => now >= booking.performanceAt && "event_started";
const notStarted = (booking, now) => now < booking.performanceAt && "event_not_started";
const charging = (booking) => booking.charging && "payment_in_progress";
const completed = (booking, now) =>
  now >= completionTime(booking.performanceAt, booking.endAt) && "already_completed";
const notDue = (booking, now) => !completed(booking, now) && "not_due";
const signedBy = (booking, _now, side) => booking.signedSides.includes(side) && "already_signed";
const tooLateToCancel = (booking, now) => started(booking, now) && "too_late_to_cancel";

const either =
  (...guards) =>
  (...facts) =>
    guards.map((guard) => guard(...facts)).find(Boolean);

export const bookingTable = [
  { action: "edit", from: ["draft"], by: PARTIES, unless: started },
  {
    action: "edit",
    from: ["awaiting_signatures", "awaiting_payment"],
    to: "awaiting_signatures",
    by: PARTIES,
    unless: either(charging, started),
  },
  { action: "send", from: ["draft"], to: "awaiting_signatures", by: PARTIES, unless: started },
  { action: "sign", from: ["awaiting_signatures"], by: PARTIES, unless: either(started, signedBy) },
  { action: "invoice", from: ["awaiting_signatures"], to: "awaiting_payment", by: ["system"] },
  {
    action: "pay",
    from: ["awaiting_payment"],
    by: ["organizer"],
    unless: either(charging, started),
  },
  // Paying only starts a charge; the gateway's answer confirms the booking.
  { action: "secure", from: ["awaiting_payment"], to: "confirmed", by: ["system"] },
  { action: "abandon", from: UNPAID_STATUSES, to: "cancelled", by: ["system"], unless: charging },
  {
    action: "cancel",
    from: [...UNPAID_STATUSES, "confirmed"],
    to: "cancelled",
    by: PARTIES,
    unless: either(charging, tooLateToCancel),
  },
  {
    action: "lapse",
    from: UNPAID_STATUSES,
    to: "cancelled",
    by: ["system"],
    unless: either(charging, notStarted),
  },
  {
    action: "confirm-performed",
    from: ["confirmed"],
    to: "performed",
    by: ["organizer"],
    unless: notStarted,
  },
  { action: "complete", from: ["confirmed"], to: "performed", by: ["system"], unless: notDue },
  {
    action: "dispute",
    from: ["confirmed"],
    to: "disputed",
    by: PARTIES,
    unless: either(notStarted, completed),
  },
  { action: "hold", from: ["confirmed"], to: "disputed", by: ["support"], unless: completed },
  { action: "resolve", from: ["disputed"], to: "performed", by: ["support"] },
  { action: "resolve-refund", from: ["disputed"], to: "cancelled", by: ["support"] },
  { action: "pay-out", from: ["performed"], to: "paid_out", by: ["system"] },
];

/** Whose move it is: "organizer", "talent", "both", "support" or null. */
export function bookingTurn(booking, now) {
  switch (booking.status) {
    case "draft":
      return "both";
    case "awaiting_signatures":
      return booking.signedSides.length === 0
        ? "both"
        : PARTIES.find((side) => !booking.signedSides.includes(side));
    case "awaiting_payment":
      return "organizer";
    case "confirmed":
      return started(booking, now) ? "organizer" : null;
    case "disputed":
      return "support";
    default:
      return null;
  }
}
