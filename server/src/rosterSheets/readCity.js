import { findCity, resolveCity } from "../cities/gazetteer.js";
import { findCountry } from "../cities/regions.js";

const MAX_CHOICES = 12;

/**
 * The city that a row's cells name, as `{ value }`, or as `{ field, problem, values, choices }`.
 * `resolved` remembers the names that earlier rows have looked up.
 */
export function readCity(cells, { chosenCityId, current, resolved }) {
  const chosen = findCity(chosenCityId);
  if (chosen) return { value: chosen };

  const country = "country" in cells ? findCountry(String(cells.country)) : undefined;
  if ("country" in cells && !country) {
    return { field: "country", problem: "rosterSheets:unknownCountry" };
  }
  const resolve = (text) => {
    const key = `${country} ${text}`;
    if (!resolved.has(key)) resolved.set(key, resolveCity(text, country));
    return resolved.get(key);
  };
  const name = String(cells.city);
  const inRegion = "region" in cells ? resolve(`${name} ${cells.region}`) : undefined;
  const { city, candidates } = inRegion?.candidates.length ? inRegion : resolve(name);
  if (candidates.length === 0) {
    return { field: "city", problem: "rosterSheets:unknownCity", choices: [] };
  }

  // An act stays where it is when the row can mean that city, so a question is asked only once.
  const kept = candidates.find(({ id }) => id === current?.cityId);
  // A region that we cannot place ("Bayern") matters only if there is more than one such city.
  const isDoubtful = inRegion?.candidates.length === 0 && candidates.length > 1;
  const value = kept ?? (isDoubtful ? undefined : city);
  if (value) return { value };
  const choices = candidates.slice(0, MAX_CHOICES);
  return { field: "city", problem: "rosterSheets:whichCity", values: { name }, choices };
}
