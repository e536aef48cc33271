import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import {
  completionTime,
  eventDays,
  fromVenueTime,
  HOUR,
  impliedEndDate,
  MINUTE,
  toVenueTime,
  venueInstants,
} from "../src/time.js";
import { clockText, dayText, hoursText } from "../src/timeText.js";

const [NEW_YORK, AUSTIN, BERLIN] = ["America/New_York", "America/Chicago", "Europe/Berlin"];

const at = (date, time, zone) => fromVenueTime({ date, time }, zone).value;

const night = (date, start, end, zone) => [
  at(date, start, zone),
  at(impliedEndDate(date, start, end), end, zone),
];

test("a time is read with the offset of its own date, not today's", () => {
  assert.equal(at("2027-11-13", "20:00", NEW_YORK).toISOString(), "2027-11-14T01:00:00.000Z");
});

test("a time is shown as the venue has it, with the zone named", () => {
  const [start, end] = night("2027-06-11", "19:00", "23:00", AUSTIN);
  assert.equal(clockText(start, AUSTIN), "7:00 PM CDT");
  assert.equal(hoursText(start, end, AUSTIN), "7:00–11:00 PM CDT");
  assert.equal(dayText(start, AUSTIN, "en", start), "Fri, Jun 11");
  assert.equal(dayText(start, AUSTIN, "en", new Date("2026-06-01")), "Fri, Jun 11, 2027");
});

test("an end before the start is the next day, and the night belongs to its evening", () => {
  const [start, end] = night("2027-06-12", "22:00", "02:00", BERLIN);
  assert.equal(toVenueTime(end, BERLIN).date, "2027-06-13");
  assert.equal(end - start, 4 * HOUR);
  assert.deepEqual(eventDays(start, end, BERLIN), {
    firstDay: "2027-06-12",
    lastDay: "2027-06-12",
  });
  assert.equal(eventDays(start, at("2027-06-14", "18:00", BERLIN), BERLIN).lastDay, "2027-06-14");
});

test("a night on which the clocks go forward is an hour shorter", () => {
  const [start, end] = night("2027-03-27", "22:00", "04:00", BERLIN);
  assert.equal(end - start, 5 * HOUR);
});

test("a skipped time is refused and a repeated one is asked about", () => {
  assert.equal(
    fromVenueTime({ date: "2027-03-14", time: "02:30" }, NEW_YORK).problem,
    "timeSkipped",
  );
  const repeated = { date: "2027-11-07", time: "01:30" };
  assert.equal(fromVenueTime(repeated, NEW_YORK).problem, "timeRepeated");
  assert.deepEqual(
    [0, 1].map((occurrence) =>
      fromVenueTime({ ...repeated, occurrence }, NEW_YORK).value.toISOString(),
    ),
    ["2027-11-07T05:30:00.000Z", "2027-11-07T06:30:00.000Z"],
  );
});

test("any moment is among those that its venue time stands for", () => {
  const minutes = fc.integer({ min: Date.UTC(2027, 0) / MINUTE, max: Date.UTC(2030, 0) / MINUTE });
  const zones = fc.constantFrom(
    NEW_YORK,
    BERLIN,
    "Australia/Lord_Howe",
    "Asia/Kathmandu",
    "America/Santiago",
  );
  fc.assert(
    fc.property(minutes, zones, (minute, zone) => {
      const { date, time } = toVenueTime(minute * MINUTE, zone);
      assert.ok(venueInstants(date, time, zone).some((moment) => +moment === minute * MINUTE));
    }),
    { seed: 7, numRuns: 500 },
  );
});

test("a booking completes 48 hours after its start, or a day after a long event's end", () => {
  assert.equal(+completionTime(0, 24 * HOUR), 48 * HOUR);
  assert.equal(+completionTime(0, 72 * HOUR), 96 * HOUR);
});
