import { CITY_COUNT, populationAt, rankOfId, recordAt } from "./cityTable.js";
import { foldName } from "./foldName.js";
import { ranksByAlias, ranksByName } from "./nameIndex.js";
import { describeArea, liesIn } from "./regions.js";

// A match counts for its city's population times this weight. So a city's own name beats an alias
// and a whole name beats a beginning, unless the other place is far larger: "Roma" finds Rome.
const MATCH_KINDS = [
  { ranksOf: ranksByName, whole: true, weight: 1 },
  { ranksOf: ranksByName, whole: false, weight: 0.05 },
  { ranksOf: ranksByAlias, whole: true, weight: 0.02 },
  { ranksOf: ranksByAlias, whole: false, weight: 0.001 },
];

// The data gives many villages a population of 0.
const VILLAGE_POPULATION = 500;
const MAX_WORDS = 12;
const CLEAR_SIZE_RATIO = 10;

const OTHER_SPELLING = { st: "saint", saint: "st", ste: "sainte", ft: "fort", mt: "mount" };

function cityAt(rank) {
  const record = recordAt(rank);
  const { regionCode, ...city } = record;
  return { ...city, ...describeArea(record) };
}

const wordsOf = (text) => foldName(text).split(" ").filter(Boolean).slice(0, MAX_WORDS);

function spellingsOf(words) {
  const other = words.map((word) =>
    Object.hasOwn(OTHER_SPELLING, word) ? OTHER_SPELLING[word] : word,
  );
  return [...new Set([words.join(" "), other.join(" ")])];
}

/** Every way to read the words as a name, then a region or country; the longest name first. */
const readingsOf = (words) =>
  words.map((_, areaLength) => ({
    names: spellingsOf(words.slice(0, words.length - areaLength)),
    area: words.slice(words.length - areaLength),
  }));

export function findCity(id) {
  const rank = /^[1-9]\d{0,8}$/.test(id) ? rankOfId(Number(id)) : undefined;
  return rank === undefined ? undefined : cityAt(rank);
}

export function* citiesByPopulation() {
  for (let rank = 0; rank < CITY_COUNT; rank++) yield cityAt(rank);
}

function* bestMatches({ names, area }, { ranksOf, whole }, count) {
  if (area.length > 0 && !whole) return;
  for (const name of names) {
    let found = 0;
    for (const rank of ranksOf(name, { whole })) {
      if (area.length > 0 && !liesIn(recordAt(rank), area, { whole: false })) continue;
      yield rank;
      if (++found >= count) break;
    }
  }
}

/** Cities for what someone has typed so far: "mont", "München", "Portland, Maine", "austin tx". */
export function searchCities(query, { limit = 20, offset = 0 } = {}) {
  const scores = new Map();
  for (const reading of readingsOf(wordsOf(query))) {
    for (const kind of MATCH_KINDS) {
      for (const rank of bestMatches(reading, kind, offset + limit)) {
        const score = (populationAt(rank) + VILLAGE_POPULATION) * kind.weight;
        scores.set(rank, Math.max(score, scores.get(rank) ?? 0));
      }
    }
  }
  return [...scores.keys()]
    .sort((a, b) => scores.get(b) - scores.get(a) || a - b)
    .slice(offset, offset + limit)
    .map(cityAt);
}

function clearChoiceAmong(named, aliased) {
  // "Salisbury" was Harare's name and "Roma" is Rome's: only the writer knows which is meant.
  if (named.length > 0 && aliased[0]?.population > named[0].population) return undefined;
  const [largest, next] = named.length > 0 ? named : aliased;
  const isClear = !next || largest.population >= CLEAR_SIZE_RATIO * Math.max(next.population, 1);
  return isClear ? largest : undefined;
}

/**
 * The cities that a whole name can mean, as `candidates`, and as `city` the one that is ten times
 * the size of its next namesake. The text may end in a region or country; `country` is an ISO code.
 */
export function resolveCity(text, country) {
  for (const { names, area } of readingsOf(wordsOf(text))) {
    const fits = (record) =>
      (!country || record.country === country) && liesIn(record, area, { whole: true });
    const ranksFrom = (ranksOf) =>
      [...new Set(names.flatMap((name) => [...ranksOf(name, { whole: true })]))]
        .filter((rank) => fits(recordAt(rank)))
        .sort((a, b) => a - b);

    const namedRanks = ranksFrom(ranksByName);
    const named = namedRanks.map(cityAt);
    const aliased = ranksFrom(ranksByAlias)
      .filter((rank) => !namedRanks.includes(rank))
      .map(cityAt);
    const larger = aliased.filter(({ population }) => !(population <= named[0]?.population));
    const candidates = [...larger, ...named];
    if (candidates.length > 0) return { city: clearChoiceAmong(named, aliased), candidates };
  }
  return { candidates: [] };
}
