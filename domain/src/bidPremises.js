const TIMES = ["startAt", "endAt"];
const PLACE_AND_CURRENCY = ["venueName", "cityId", "lat", "lng", "currency"];

/** The fields of a gig that a bid is made for. */
export const premisesOf = (gig) =>
  Object.fromEntries([...TIMES, ...PLACE_AND_CURRENCY].map((field) => [field, gig[field]]));

/** Whether a change to a gig voids its bids. Times may be dates or their ISO text. */
export const voidsBids = (before, after) =>
  TIMES.some((field) => +new Date(before[field]) !== +new Date(after[field])) ||
  PLACE_AND_CURRENCY.some((field) => before[field] !== after[field]);
