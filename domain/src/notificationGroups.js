/** What a user can switch off. A notification's kind is "<group>.<event>". */
export const NOTIFICATION_GROUPS = [
  "matches",
  "bids",
  "offers",
  "bookings",
  "payments",
  "roster",
  "chat",
  "support",
];
