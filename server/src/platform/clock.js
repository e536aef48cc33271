export const systemClock = { now: () => new Date() };

/** A running clock that can be set forward or back. The demo's history and the tests use it. */
export function movableClock() {
  let offset = 0;
  return {
    now: () => new Date(Date.now() + offset),
    advance(milliseconds) {
      offset += milliseconds;
    },
    set(moment) {
      offset = new Date(moment) - Date.now();
    },
  };
}
