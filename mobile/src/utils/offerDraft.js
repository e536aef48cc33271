import { DAY, toVenueTime } from "@talent-booking/domain/time";

/** How long the act has to answer, for each preset. */
export const EXPIRY_PRESETS = { day: DAY, threeDays: 3 * DAY, week: 7 * DAY };

/** A preset counts from now, and stops at the start of the event. */
export function expiryOf({ expiry, expiresAt, eventDate }) {
  if (!EXPIRY_PRESETS[expiry]) return expiresAt;
  const start = typeof eventDate === "string" ? new Date(eventDate) : Infinity;
  return new Date(Math.min(Date.now() + EXPIRY_PRESETS[expiry], start)).toISOString();
}

export const hasRoom = (gig) => gig.status === "open" || gig.status === "closed";

/** A date or a time on its own, as the time fields hold one that is half entered. */
const halfEntered = (typed) => ({ problem: "required", typed });

const placeOf = ({ cityId, city, timeZone, lat, lng }) => ({
  cityId,
  place: { name: city, timeZone, lat, lng },
});

const venueOf = (event) => ({
  title: event.title,
  venueName: event.venueName,
  currency: event.currency,
  ...placeOf(event),
});

const sameHours = (startAt, { endAt, timeZone }) => ({
  eventDate: halfEntered({ time: toVenueTime(startAt, timeZone).time }),
  endAt: halfEntered({ time: toVenueTime(endAt, timeZone).time }),
});

/** An empty form, in the city and on the day that the organizer was searching for. */
export const blankDraft = (organizer, search) => ({
  gigId: null,
  title: "",
  eventDate: search.date ? halfEntered({ date: search.date }) : null,
  endAt: null,
  venueName: "",
  ...(search.cityId ? { cityId: search.cityId, place: search.place } : placeOf(organizer)),
  details: "",
  amount: null,
  currency: search.cityId ? search.place.currency : organizer.currency,
  expiry: "threeDays",
  expiresAt: null,
});

export const draftFromGig = (gig) => ({
  ...venueOf(gig),
  gigId: gig.id,
  eventDate: gig.startAt,
  endAt: gig.endAt,
  details: gig.description,
  amount: gig.budgetMax,
});

/** What choosing a gig changes in a form. An amount or details that the organizer wrote are kept. */
export function changesForGig({ amount, currency, details }, gig, gigBefore) {
  const ownAmount = amount !== null && amount !== gigBefore?.budgetMax && currency === gig.currency;
  const ownDetails = details !== "" && details !== gigBefore?.description;
  return { ...draftFromGig(gig), ...(ownAmount && { amount }), ...(ownDetails && { details }) };
}

/** The same booking on a day yet to be chosen. */
export const draftFromBooking = (booking) => ({
  ...venueOf(booking),
  ...sameHours(booking.performanceAt, booking),
  amount: booking.fee,
});

/** A dead offer again. It follows its gig if that still has room, and loses a date that has passed. */
export function draftFromOffer(offer, gigsWithRoom) {
  const { eventDate, endAt, details, amount } = offer;
  const gig = gigsWithRoom.find(({ id }) => id === offer.gigId);
  if (gig) return changesForGig(offer, gig);
  const times =
    new Date(eventDate) > Date.now() ? { eventDate, endAt } : sameHours(eventDate, offer);
  return { ...venueOf(offer), ...times, details, amount };
}
