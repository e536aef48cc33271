import { users } from "./tables.js";
import { publicNameOf } from "./users.js";

/** The columns of `organizerShape`: who an organizer is, and their track record. */
export const organizerSummary = {
  id: users.id,
  name: publicNameOf(users),
  paidCount: users.paidCount,
  cancelledCount: users.cancelledCount,
};
