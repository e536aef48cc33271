const YOUR_MOVES = ["send", "sign", "pay", "confirm-performed"];

/** The action that moves the booking on, if it is this user's to take. */
export const nextMoveOf = ({ actions }) => YOUR_MOVES.find((move) => actions.includes(move));

/** Names where the booking stands for this user: a move of theirs, or what they are waiting on. */
export function situationOf(booking) {
  if (booking.charging) return "charging";
  const isAwaitingConfirmation = booking.status === "confirmed" && booking.turn;
  return nextMoveOf(booking) ?? (isAwaitingConfirmation ? "started" : booking.status);
}

export const otherPartyOf = (booking, user) =>
  user.role === "organizer" ? booking.talent.stageName : booking.organizer.name;

/** An invoice voided by an edit gives way to the next one; a cancelled booking keeps its last. */
export const liveInvoiceOf = ({ invoice, status }) =>
  invoice?.status === "void" && status !== "cancelled" ? null : invoice;
