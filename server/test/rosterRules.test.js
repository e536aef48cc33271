import assert from "node:assert/strict";
import { it } from "node:test";
import { monthsOf, monthSpan } from "@talent-booking/domain/periods";
import { CODE_ALPHABET, readCode } from "@talent-booking/domain/rosterCodes";
import fc from "fast-check";

it("reads a code in any case, with any spacing or dash, or from its link", () => {
  const letters = fc.array(fc.constantFrom(...CODE_ALPHABET), { minLength: 8, maxLength: 8 });
  const gap = fc.constantFrom("", " ", "-", "–", "\u00a0", "\n");
  fc.assert(
    fc.property(letters, gap, (characters, between) => {
      const code = characters.toSpliced(4, 0, "-").join("");
      assert.equal(readCode(characters.join(between).toLowerCase()), code);
      assert.equal(readCode(`Open https://gigs.example/invite/${code}?from=mail today`), code);
    }),
    { seed: 6 },
  );
  for (const typed of ["", "K7M2-QX9", "K7M2-QX9DD", "K7M2-QX9Ñ"])
    assert.equal(readCode(typed), null);
});

it("cuts a period into months by the clocks of its zone", () => {
  assert.deepEqual(monthSpan("2028-03-31", { shift: -1 }), {
    from: "2028-02-01",
    to: "2028-02-29",
  });
  assert.deepEqual(
    monthsOf({ from: "2027-10-15", to: "2027-11-30", timeZone: "America/Chicago" }),
    {
      months: [
        { month: "2027-10", startsAt: new Date("2027-10-15T05:00Z") },
        { month: "2027-11", startsAt: new Date("2027-11-01T05:00Z") },
      ],
      endsAt: new Date("2027-12-01T06:00Z"),
    },
  );
});
