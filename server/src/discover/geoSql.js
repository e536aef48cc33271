import { BOUNDARY_KM, EARTH_RADIUS_KM, STRIPS_PER_DEGREE } from "@talent-booking/domain/geo";
import { sql } from "drizzle-orm";

// Points here are `{ lat, lng }` of columns or of values alike.

export const constant = (number) => sql.raw(`${number}::float8`);

/**
 * A point's angles, and the radius of its `parallel`. Counting from the south pole and the antimeridian
 * rounds away angles so tiny that PostgreSQL would refuse their squares as an underflow.
 */
export function anglesOf({ lat, lng }) {
  const north = sql`radians(${lat}::float8 + 90)`;
  return { north, east: sql`radians(${lng}::float8 + 180)`, parallel: sql`sin(${north})` };
}

export const arcKm = (from, to) => sql`(${constant(2 * EARTH_RADIUS_KM)} * asin(least(1, sqrt(
  sin((${to.north} - ${from.north}) / 2) ^ 2
  + ${from.parallel} * ${to.parallel} * sin((${to.east} - ${from.east}) / 2) ^ 2))))`;

/** The domain's `distanceKm`, in SQL. */
export const distanceKmSql = (from, to) => arcKm(anglesOf(from), anglesOf(to));

/** Degrees of latitude that cover `km`, with a margin for rounding. */
const degreesOf = (km) => sql`(degrees(${km} / ${constant(EARTH_RADIUS_KM)}) + ${constant(1e-6)})`;

/** Whether an act's travel radius reaches a point. Latitude alone rules most acts out cheaply. */
export const travelsTo = (act, point) =>
  sql`(abs(${act.lat} - ${point.lat}::float8) <= ${degreesOf(act.travelRadiusKm)}
    and ${distanceKmSql(act, point)} <= ${act.travelRadiusKm} + ${constant(BOUNDARY_KM)})`;

/**
 * Rows of `south, north, west, east` that cover a circle: one box, or two across the antimeridian.
 * A circle that holds a pole takes in every longitude.
 */
export const boxesAround = (centre, km) => sql`(
  select ${centre.lat} - height as south, ${centre.lat} + height as north,
    ${centre.lng} - 360 * sign(${centre.lng}) * turn - width as west,
    ${centre.lng} - 360 * sign(${centre.lng}) * turn + width as east
  from (
    select height, width,
      generate_series(0, (width < 360 and abs(${centre.lng}) + width >= 180)::int) as turn
    from (
      select height, case when abs(${centre.lat}) + height >= 90 then 360
        else degrees(asin(least(1, sin(radians(height)) / ${anglesOf(centre).parallel}))) end as width
      from (select ${degreesOf(km)} as height offset 0) as tall offset 0
    ) as wide
  ) as turns)`;

const stripAt = (lat) => sql`floor(${lat} * ${constant(STRIPS_PER_DEGREE)})::int`;

/** Those boxes cut into strips of latitude, as `box`. Each row is one range of a gig index. */
export const stripsAround = (centre, km) => sql`(
  select boxes.*,
    generate_series(${stripAt(sql`greatest(-90, south)`)}, ${stripAt(sql`least(90, north)`)}) as strip
  from ${boxesAround(centre, km)} as boxes) as box`;

export const liesInBox = ({ lat, lng }) =>
  sql`${lng} between box.west and box.east and ${lat} between box.south and box.north`;

export const liesInStrip = (gig) => sql`${gig.latStrip} = box.strip and ${liesInBox(gig)}`;
