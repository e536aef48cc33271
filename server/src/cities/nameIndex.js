import { COLUMN, visitCells } from "./cityTable.js";
import { foldLetters } from "./foldName.js";

// An index is a list of blocks per first byte, holding "\n", a folded name, "\t" and three bytes of rank,
// over and over in order of rank. A search is then indexOf. It is built on bytes because a million
// names as strings take over a second, and leave the heap 100 MB larger.
const [TAB, NEWLINE, SPACE, COMMA] = Buffer.from("\t\n ,");
const HIGH_BIT = 0x80;
const BLOCK_BYTES = 32 * 1024;

const foldedByEncoding = new Map();
const entry = Buffer.alloc(4096, NEWLINE);

const characterLength = (firstByte) => (firstByte < HIGH_BIT ? 1 : Math.clz32(~(firstByte << 24)));

function foldedCharacterAt(bytes, at, length) {
  let encoding = 0;
  for (let offset = 0; offset < length; offset++) encoding = (encoding << 8) | bytes[at + offset];
  let folded = foldedByEncoding.get(encoding);
  if (!folded) {
    folded = [...Buffer.from(foldLetters(bytes.toString("utf8", at, at + length)))];
    foldedByEncoding.set(encoding, folded);
  }
  return folded;
}

function addEntry(index, nameEnd, rank) {
  let length = entry[nameEnd - 1] === SPACE ? nameEnd - 1 : nameEnd;
  if (length === 1) return;
  entry[length++] = TAB;
  for (let shift = 14; shift >= 0; shift -= 7) entry[length++] = HIGH_BIT | (rank >> shift);

  const bucket = (index[entry[1]] ??= { blocks: [], used: BLOCK_BYTES });
  if (bucket.used + length > BLOCK_BYTES) {
    bucket.blocks.push(Buffer.alloc(BLOCK_BYTES));
    bucket.used = 0;
  }
  const block = bucket.blocks.at(-1);
  for (let at = 0; at < length; at++) block[bucket.used++] = entry[at];
}

function addNames(index, rank, bytes, start, end, separator) {
  let length = 1;
  for (let at = start, size; at < end; at += size) {
    size = characterLength(bytes[at]);
    if (bytes[at] === separator) {
      addEntry(index, length, rank);
      length = 1;
      continue;
    }
    for (const byte of foldedCharacterAt(bytes, at, size)) {
      if (byte !== SPACE || entry[length - 1] > SPACE) entry[length++] = byte;
    }
  }
  addEntry(index, length, rank);
}

function buildIndexes() {
  const [names, aliases] = [[], []];
  visitCells([COLUMN.name, COLUMN.aliases], (rank, column, bytes, start, end) => {
    if (column === COLUMN.aliases) addNames(aliases, rank, bytes, start, end, COMMA);
    else addNames(names, rank, bytes, start, end, TAB);
  });
  return { names, aliases };
}

let indexes;

function* ranksIn(indexName, name, { whole }) {
  indexes ??= buildIndexes();
  const needle = Buffer.from(whole ? `\n${name}\t` : `\n${name}`);
  let previous;
  for (const block of indexes[indexName][needle[1]]?.blocks ?? []) {
    for (let at = block.indexOf(needle); at >= 0; at = block.indexOf(needle, at + 1)) {
      const start = block.indexOf(TAB, at) + 1;
      const rank = block
        .subarray(start, start + 3)
        .reduce((value, byte) => (value << 7) | (byte ^ HIGH_BIT), 0);
      if (rank !== previous) yield rank;
      previous = rank;
    }
  }
}

/** Ranks of the cities whose own name is, or starts with, a folded name; most populous first. */
export const ranksByName = (name, options) => ranksIn("names", name, options);

/** The same, over local, foreign and former names. */
export const ranksByAlias = (name, options) => ranksIn("aliases", name, options);
