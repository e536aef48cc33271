import { eventDays } from "@talent-booking/domain/time";
import { invalidField } from "../platform/errors.js";
import { findCity } from "./gazetteer.js";

export function requireCity(cityId) {
  const city = findCity(cityId);
  if (!city) throw invalidField("cityId", "city");
  return city;
}

/** The columns that say where a user or an act is based. */
export function placeOf(cityId) {
  const { id, name, lat, lng } = requireCity(cityId);
  return { cityId: id, city: name, lat, lng };
}

/** The `eventColumns` of an event that starts at `startAt`. Coordinates default to the city's. */
export function eventOf(startAt, { endAt, venueName, cityId, lat, lng }) {
  const { timeZone } = requireCity(cityId);
  return {
    ...placeOf(cityId),
    ...(lat !== undefined && { lat, lng }),
    ...eventDays(startAt, endAt, timeZone),
    endAt: new Date(endAt),
    timeZone,
    venueName,
  };
}
