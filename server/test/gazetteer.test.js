import assert from "node:assert/strict";
import { test } from "node:test";
import { isCurrency } from "@talent-booking/domain/currencies";
import fc from "fast-check";
import {
  citiesByPopulation,
  findCity,
  resolveCity,
  searchCities,
} from "../src/cities/gazetteer.js";
import { findCountry } from "../src/cities/regions.js";

const label = (city) => city && `${city.name}, ${city.region}`;
const search = (query, options) => searchCities(query, options).map(label);

test("a city has its place, zone and currency", () => {
  const { population, ...portland } = findCity("5746545");
  assert.deepEqual(portland, {
    id: "5746545",
    name: "Portland",
    region: "Oregon",
    country: "US",
    currency: "USD",
    lat: 45.52345,
    lng: -122.67621,
    timeZone: "America/Los_Angeles",
  });
  assert.ok(population > 600_000);
  assert.equal(searchCities("osaka")[0].currency, "JPY");
});

test("anything but a city's id finds nothing", () => {
  for (const id of ["", "0", "1", "05746545", "5746545.0", "999999999", "abc", undefined]) {
    assert.equal(findCity(id), undefined);
  }
});

for (const [typed, first] of Object.entries({
  montreal: "Montréal, Quebec",
  "sao paulo": "São Paulo, São Paulo",
  München: "Munich, Bavaria",
  "Mu\u0308nchen": "Munich, Bavaria",
  lodz: "Łódź, Łódź Voivodeship",
  Москва: "Moscow, Moscow",
  東京: "Tokyo, Tokyo",
  roma: "Rome, Lazio",
  "  NEW   york ": "New York City, New York",
  nashv: "Nashville, Tennessee",
  marfa: "Marfa, Texas",
  "st paul": "Saint Paul, Minnesota",
  "coeur d’alene": "Coeur d'Alene, Idaho",
  "Portland, Maine": "Portland, Maine",
  "portland, ma": "Portland, Maine",
  "austin tx": "Austin, Texas",
  "london on": "London, Ontario",
  "Washington, D.C.": "Washington, District of Columbia",
  "córdoba españa": "Córdoba, Andalusia",
})) {
  test(`"${typed}" finds ${first} first`, () => assert.equal(search(typed)[0], first));
}

test("namesakes come largest first", () => {
  assert.deepEqual(search("Portland", { limit: 2 }), ["Portland, Oregon", "Portland, Maine"]);
});

test("pages join up without gaps or repeats", () => {
  for (const query of ["san", "spring", "victoria"]) {
    const pages = [0, 7, 14, 21].flatMap((offset) => searchCities(query, { limit: 7, offset }));
    assert.deepEqual(pages, searchCities(query, { limit: 28 }));
    assert.equal(new Set(pages.map(({ id }) => id)).size, 28);
  }
});

test("any text can be searched for", () => {
  for (const query of ["", " , ", "\n", "zzzzqq", "constructor x"]) {
    assert.deepEqual(search(query), []);
  }
  fc.assert(
    fc.property(fc.string({ unit: "binary" }), (query) => search(query).length <= 20),
    { seed: 1 },
  );
});

test("cities come largest first, and can be found again by id and by name", () => {
  let previous = Infinity;
  let count = 0;
  for (const city of citiesByPopulation()) {
    assert.ok(city.population <= previous && isCurrency(city.currency));
    previous = city.population;
    if (count++ % 500 > 0) continue;
    assert.deepEqual(findCity(city.id), city);
    const { candidates } = resolveCity(city.name, city.country);
    assert.ok(
      candidates.some(({ id }) => id === city.id),
      city.name,
    );
  }
  assert.ok(count > 190_000);
});

test("a name is taken only when its city is ten times the size of the next", () => {
  assert.equal(label(resolveCity("austin").city), "Austin, Texas");
  assert.equal(label(resolveCity("München", "DE").city), "Munich, Bavaria");
  assert.equal(label(resolveCity("Springfield, IL").city), "Springfield, Illinois");
  assert.equal(label(resolveCity("London", "CA").city), "London, Ontario");

  const { city, candidates } = resolveCity("Springfield", "US");
  assert.equal(city, undefined);
  assert.deepEqual(candidates.slice(0, 2).map(label), [
    "Springfield, Missouri",
    "Springfield, Massachusetts",
  ]);
  assert.deepEqual(resolveCity("Aust", "US"), { candidates: [] });
});

test("a large city's former name does not silently beat the towns that bear it today", () => {
  assert.equal(resolveCity("Salisbury").city, undefined);
  assert.equal(label(resolveCity("Salisbury", "GB").city), "Salisbury, England");
});

test("countries are read by code or by name", () => {
  const read = ["de", "DEU", "Germany", "Deutschland", "alemania", "U.S.A.", "UK", "Narnia", ""];
  assert.deepEqual(read.map(findCountry), [
    ...Array(5).fill("DE"),
    "US",
    "GB",
    undefined,
    undefined,
  ]);
});
