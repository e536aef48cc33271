import { fromVenueTime, toVenueTime, venueInstants } from "@talent-booking/domain/time";
import { useFormat } from "./useFormat";
import { useTypedValue } from "./useTypedValue";

function wallClockOf(instant, zone) {
  if (!instant) return {};
  const { date, time } = toVenueTime(instant, zone);
  const occurrence = venueInstants(date, time, zone).findLastIndex(
    (moment) => moment <= new Date(instant),
  );
  return { date, time, occurrence };
}

function instantOf(wallClock, zone) {
  if (!wallClock.date && !wallClock.time) return { value: null };
  const { value, problem } = fromVenueTime(wallClock, zone);
  return { value: value?.toISOString(), problem };
}

/** Binds an ISO instant to the `{ date, time, occurrence }` that the venue's clocks show. */
export function useVenueTime(name, timeZone) {
  const { deviceZone } = useFormat();
  const zone = timeZone ?? deviceZone;
  const bound = useTypedValue({
    name,
    unit: zone,
    parse: (wallClock) => instantOf(wallClock, zone),
    print: (instant) => wallClockOf(instant, zone),
  });
  const { date, time } = bound.typed;
  return {
    ...bound,
    zone,
    moment: fromVenueTime(bound.typed, zone).value,
    moments: date && time ? venueInstants(date, time, zone) : [],
  };
}
