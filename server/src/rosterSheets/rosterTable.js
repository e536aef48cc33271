import { amountToText } from "@talent-booking/domain/money";
import { findCity } from "../cities/gazetteer.js";

const feeText = (amount, currency) => (amount == null ? "" : amountToText(amount, currency));

const CELLS = {
  stageName: (act) => act.stageName,
  categories: (act, { t }) => act.categories.map((name) => t(`category:${name}`)).join(", "),
  city: (_, { city }) => city.name,
  region: (_, { city }) => city.region,
  country: (_, { city }) => city.country,
  travelRadiusKm: (act) => act.travelRadiusKm,
  feeMin: (act) => feeText(act.feeMin, act.currency),
  feeMax: (act) => feeText(act.feeMax, act.currency),
  currency: (act) => act.currency,
  commissionPct: (act) => `${act.commissionPct}%`,
  genres: (act) => act.genres.join(", "),
  setLengthMin: (act) => act.setLengthMin,
  bio: (act) => act.bio,
  riderNotes: (act) => act.riderNotes,
};

/** The roster as rows of cells under a header, in the form that the importer reads. */
export const rosterTable = (acts, t) => [
  Object.keys(CELLS).map((field) => t(`rosterSheets:field.${field}`)),
  ...acts.map((act) => {
    const city = findCity(act.cityId);
    return Object.values(CELLS).map((cellOf) => cellOf(act, { city, t }));
  }),
];

const AUSTIN = "4671654";

export const templateTable = (t) =>
  rosterTable(
    [
      {
        stageName: t("rosterSheets:exampleName"),
        categories: ["band"],
        cityId: AUSTIN,
        travelRadiusKm: 100,
        feeMin: 150000,
        feeMax: 250000,
        currency: "USD",
        commissionPct: 15,
        genres: ["Soul", "Funk"],
        setLengthMin: 90,
      },
    ],
    t,
  );
