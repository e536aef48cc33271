import fc from "fast-check";

const CATEGORIES = ["band", "dj", "host"];

// An ordinary city, both sides of the antimeridian, both poles, and where the axes cross.
const CENTRES = [
  [30.27, -97.74],
  [-16.8, 179.95],
  [65, -180],
  [90, 0],
  [89.6, 120],
  [-89.95, -40],
  [0, 0],
];

const clampLatitude = (lat) => Math.max(-90, Math.min(90, lat));
const wrapLongitude = (lng) => (Math.abs(lng) <= 180 ? lng : lng - 360 * Math.sign(lng));

// A coarse grid at several scales, so that many points coincide and their scores tie.
const pointNear = ([lat, lng]) =>
  fc
    .tuple(
      fc.constantFrom(0, 1e-300, 0.0013, 0.047, 0.047, 0.31, 0.31, 2.3, 43),
      fc.integer({ min: -3, max: 3 }),
      fc.integer({ min: -4, max: 4 }),
    )
    .map(([step, north, east]) => ({
      lat: clampLatitude(lat + step * north),
      lng: wrapLongitude(lng + step * east),
    }));

const amount = fc.constantFrom(100, 200, 300, 400);
const range = fc.tuple(amount, amount).map((bounds) => bounds.sort());
const currency = fc.constantFrom("USD", "USD", "USD", "EUR");
const category = fc.constantFrom(...CATEGORIES);
const day = fc.integer({ min: 0, max: 4 });
const rarely = fc.integer({ min: 0, max: 9 }).map((roll) => roll === 5);

const gigNear = (centre) =>
  fc
    .record({
      id: fc.uuid(),
      title: fc.constantFrom("Café night", "Garden wedding"),
      point: pointNear(centre),
      budget: range,
      closed: rarely,
      ...{ category, currency, day, nights: fc.nat(1), expired: rarely, hidden: rarely },
    })
    .map(({ point, budget: [budgetMin, budgetMax], closed, ...gig }) => ({
      ...gig,
      ...point,
      ...{ budgetMin, budgetMax, status: closed ? "closed" : "open" },
    }));

const actNear = (centre) =>
  fc
    .record({
      categories: fc.subarray(CATEGORIES, { minLength: 1 }),
      travelRadiusKm: fc.constantFrom(1, 20, 50, 50, 250, 250, 3000, 20_000),
      point: pointNear(centre),
      fees: range,
      bounds: fc.constantFrom([1, 1], [1, 1], [1, 0], [0, 1], [0, 0]),
      currency,
      blockedDay: day,
    })
    .map(({ point, fees, bounds, ...act }) => ({
      ...act,
      ...point,
      feeMin: bounds[0] ? fees[0] : null,
      feeMax: bounds[1] ? fees[1] : null,
    }));

const sometimes = (arbitrary) =>
  fc.tuple(fc.nat(2), arbitrary).map(([roll, value]) => (roll === 0 ? value : undefined));

/** Three acts and up to 60 gigs crowded round one awkward place, with filters and a page size. */
export const worlds = fc.noBias(
  fc.constantFrom(...CENTRES).chain((centre) =>
    fc.record({
      gigs: fc.uniqueArray(gigNear(centre), {
        selector: ({ id }) => id,
        minLength: 20,
        maxLength: 60,
        size: "max",
      }),
      acts: fc.array(actNear(centre), { minLength: 3, maxLength: 3 }),
      filters: fc.record({
        category: sometimes(category),
        minBudget: sometimes(amount),
        maxDistanceKm: sometimes(fc.constantFrom(0.5, 12, 100, 5000)),
        from: sometimes(fc.nat(2)),
        to: sometimes(fc.integer({ min: 2, max: 4 })),
        q: sometimes(fc.constantFrom("cafe", "wedding")),
        freeOnly: sometimes(fc.constant(true)),
      }),
      limit: fc.integer({ min: 3, max: 12 }),
    }),
  ),
);
