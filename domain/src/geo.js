export const EARTH_RADIUS_KM = 6371.0088;
export const MAX_RADIUS_KM = 20_000;
export const KM_PER_MILE = 1.609344;

/** A millimetre is added to every radius, so that rounding never shuts out a point on its boundary. */
export const BOUNDARY_KM = 1e-6;

/** Gigs are indexed in strips of latitude, each about 28 km tall. */
export const STRIPS_PER_DEGREE = 4;

const radians = (degrees) => (degrees * Math.PI) / 180;

/** Great-circle distance between two `{ lat, lng }` points. */
export function distanceKm(from, to) {
  const haversine =
    Math.sin(radians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(radians(from.lat)) *
      Math.cos(radians(to.lat)) *
      Math.sin(radians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}
