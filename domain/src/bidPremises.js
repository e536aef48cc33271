/** What a bid was made for. */
const BID_PREMISES = ["startAt", "endAt", "venueName", "cityId", "lat", "lng", "currency"];

/** Whether a change to a gig voids its bids. Times may be dates or their ISO text. */
export const voidsBids = (before, after) =>
  BID_PREMISES.some((field) => JSON.stringify(before[field]) !== JSON.stringify(after[field]));
