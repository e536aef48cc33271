// Keys derive from the booking alone, so a restored backup asks the gateway for the same operation again.

export const chargeKey = ({ id, contractVersion }, attempt) =>
  `${id}:charge:v${contractVersion}:${attempt}`;

export const TRANSFER_SHARES = ["net", "commission", "refund"];

export const transferKey = (bookingId, share) => `${bookingId}:${share}`;
