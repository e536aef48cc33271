const STATUSES_BY_TONE = {
  done: ["open", "accepted", "confirmed", "performed", "paid_out", "paid", "active", "published"],
  waiting: ["pending", "sent", "countered", "invited", "draft", "unpublished", "invoice.open"],
  info: ["awaiting_signatures", "awaiting_payment", "in_transit", "filled"],
  failed: ["failed", "disputed"],
};

const toneListing = (status) =>
  Object.keys(STATUSES_BY_TONE).find((tone) => STATUSES_BY_TONE[tone].includes(status));

export const toneOfStatus = (kind, status) =>
  toneListing(`${kind}.${status}`) ?? toneListing(status) ?? "over";
