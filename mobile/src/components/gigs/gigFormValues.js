const NO_DATES = { startAt: null, endAt: null, bidDeadline: null };

const placeValues = ({ cityId, city, timeZone, lat, lng }) => ({
  cityId,
  lat,
  lng,
  place: { name: city, timeZone },
});

/** A new gig starts in its organizer's city and currency. */
export const blankGigValues = (organizer) => ({
  title: "",
  category: null,
  description: "",
  requirements: "",
  venueName: "",
  budgetMin: null,
  budgetMax: null,
  slots: 1,
  currency: organizer.currency,
  ...placeValues(organizer),
  ...NO_DATES,
});

export const gigValues = (gig) => ({
  ...Object.fromEntries(Object.keys(blankGigValues(gig)).map((name) => [name, gig[name]])),
  ...placeValues(gig),
});

export const copiedGigValues = (gig) => ({ ...gigValues(gig), ...NO_DATES });
