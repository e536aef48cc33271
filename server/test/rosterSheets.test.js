import assert from "node:assert/strict";
import { test } from "node:test";
import { CATEGORIES } from "@talent-booking/domain/categories";
import fc from "fast-check";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import iconv from "iconv-lite";
import writeExcelFile from "write-excel-file/node";
import { citiesByPopulation } from "../src/cities/gazetteer.js";
import { toCsv } from "../src/platform/csv.js";
import { translatorFor } from "../src/platform/i18n.js";
import { planImport } from "../src/rosterSheets/planImport.js";
import { readSheet } from "../src/rosterSheets/readSheet.js";
import { rosterTable, templateTable } from "../src/rosterSheets/rosterTable.js";

const t = translatorFor("en");
const plan = async (file, options) =>
  planImport(await readSheet(Buffer.from(file)), { acts: [], t, ...options });
const valuesOf = async (file) =>
  (await plan(file)).map(({ values, faults }) => faults[0] ?? values);
const readOne = async (titles, cells) =>
  (await valuesOf(`Name;Category;City;${titles}\nAct;dj;Chicago;${cells}`))[0];
const workbook = (rows) => writeExcelFile(rows).toBuffer();

const act = (stageName, category, cityId, feeMin, feeMax, currency, commissionPct) => ({
  stageName,
  categories: [category],
  cityId,
  travelRadiusKm: 100,
  feeMin,
  feeMax,
  currency,
  commissionPct,
});
const ACTS = [
  act("Low Tide, High Noon", "band", "4644585", 120000, 200000, "USD", 15),
  act("Señor Ñandú", "magician", "2510911", 95050, 150000, "EUR", 12.5),
  act("Hoshi", "dancer", "1857910", 40000, 75000, "JPY", 10),
];
const PLAIN = `Stage name,Category,City,Country,Fee min,Fee max,Currency,Commission %
"Low Tide, High Noon",band,Nashville,US,1200,2000,USD,15
Señor Ñandú,magician,Sevilla,ES,950.50,1500,EUR,12.5
Hoshi,dancer,Kyoto,JP,40000,75000,JPY,10
`;
const CONTINENTAL = `Our acts;;;;;;\r
\r
ARTISTA;Tipo;Ciudad;País;Tarifa (mín.);Tarifa (máx.);Comisión\r
;;;;;;%\r
 Low Tide, High Noon ;Bands;NASHVILLE;Estados Unidos;$1.200;2.000;15 %\r
;;;;;;\r
Señor Ñandú;Mago;seville;España;950,50 €;1.500,00 €;12,5%\r
Hoshi;Danza;Kyoto;jpn;¥40.000;¥75.000;10\r
Total;;;;;;37,5\r
`;

for (const [form, file] of Object.entries({
  "plain CSV": PLAIN,
  "a byte order mark and lone CRs": `\ufeff${PLAIN.replaceAll("\n", "\r")}`,
  "a title, semicolons, decimal commas, signs and totals": CONTINENTAL,
  "Windows-1252": iconv.encode(CONTINENTAL, "windows-1252"),
  "UTF-16 with tabs": iconv.encode(CONTINENTAL.replaceAll(";", "\t"), "utf-16"),
  "a workbook with percent cells": await workbook([
    ["Roster"],
    [],
    ["Act", "Type", "Town", "Min fee", "Max fee", "Commission"],
    ["Low Tide, High Noon", "Band", "Nashville, TN", 1200, 2000, { value: 0.15, format: "0%" }],
    ["Señor Ñandú", "Magic", "Sevilla, Spain", 950.5, 1500, { value: 0.125, format: "0.0%" }],
    ["Hoshi", "Dance", "京都", 40000, 75000, 10],
  ]),
})) {
  test(`${form} gives the same acts`, async () => assert.deepEqual(await valuesOf(file), ACTS));
}

test("cells are read with their units, ranges and lists", async () => {
  for (const [titles, cells, expected] of [
    ["Radius (miles)", "50", { travelRadiusKm: 80 }],
    ["Radius", "1,200 km", { travelRadiusKm: 1200 }],
    ["Fee", "$1,500 - $2,500", { feeMin: 150000, feeMax: 250000, currency: "USD" }],
    ["Fee", "800", { feeMin: 80000, feeMax: 80000 }],
    ["Min fee (GBP)", "800", { feeMin: 80000, currency: "GBP" }],
    ["Min fee", "CA$800", { feeMin: 80000, currency: "CAD" }],
    ["Min fee;Currency", "800 kr;sek", { feeMin: 80000, currency: "SEK" }],
    ["Set length;Genres", "1,5 h;Soul, Funk", { setLengthMin: 90, genres: ["Soul", "Funk"] }],
    ["Commission;Min fee", "0.5%;n/a", { commissionPct: 0.5, feeMin: null }],
  ]) {
    const values = await readOne(titles, cells);
    assert.deepEqual(values, { ...values, ...expected }, cells);
  }
});

test("a doubtful cell is never guessed at", async () => {
  for (const [titles, cells, cause] of [
    ["Min fee", "1.500", /Fee min “1.500”.*two ways/],
    ["Min fee;Currency", "€800;USD", /another currency/],
    ["Min fee;Max fee", "900;800", /maximum cannot be less/],
    ["Commission", "0.15", /Write 15% or 0.15%/],
    ["Country", "Narnia", /Country “Narnia”: Unknown country/],
    ["Country", "Japan", /City “Chicago”: No such city/],
    ["Currency", "doubloons", /currency code/],
    ["Min fee", "1;500", /more cells than the header/],
    ["Bio", "x".repeat(1001), /at most 1000/],
  ]) {
    assert.match(await readOne(titles, cells), cause);
  }
});

test("each faulty row names its line and cause, and the good ones are kept", async () => {
  const rows = await plan(`Name,Category,City,Country,Commission
Tin Roof,band / singer,Memphis,US,20

,dj,Boston,US,10
Moth,band,Springfield,US,10
Heckle,comedian,Boston,US,51
Leak,roofing,Boston,US,10
TIN  ROOF,dj,Boston,US,10`);
  assert.deepEqual(
    rows.map(({ line, outcome, faults }) => `${line} ${outcome} ${faults.join().slice(0, 38)}`),
    [
      "2 create ",
      "4 error Stage name: This is required.",
      "5 error City “Springfield”: Which Springfield?",
      "6 error Commission “51”: Enter 50 or less.",
      "7 error Category “roofing”: Unknown category. ",
      "8 error This act is already on line 2.",
    ],
  );
  assert.deepEqual(rows[0].values.categories, ["band", "singer"]);
  assert.equal(rows[2].cityChoices[0].region, "Missouri");
});

test("a formula's error is its row's problem, in a CSV or a workbook", async () => {
  for (const shown of ["#N/A", "#DIV/0!", "#NAME?", "#¡REF!"])
    assert.match(await readOne("Bio", shown), /formula's error/);
  assert.equal((await readOne("Bio", "#1 in Texas!")).bio, "#1 in Texas!");

  const rows = [
    ["Name", "Category", "City", "Min fee"],
    ["Moth", "dj", "Chicago", 777],
  ];
  const parts = unzipSync(await workbook(rows));
  const sheet = "xl/worksheets/sheet1.xml";
  const broken = '<c r="D2" t="e"><f>Fees!A1</f><v>#REF!</v></c>';
  parts[sheet] = strToU8(strFromU8(parts[sheet]).replace(/<c r="D2".*?<\/c>/, broken));
  assert.match((await valuesOf(zipSync(parts)))[0], /“#REF!”: This is a formula's error/);
});

test("a file with no header keeps its first row", async () => {
  const { columns, rows } = await readSheet(Buffer.from("Moth,band,Boston\nLeak,dj,Boston"));
  assert.deepEqual([columns.length, rows.length], [3, 2]);
});

test("files that cannot be read, or hold too much, are refused", async () => {
  const parts = unzipSync(await workbook([["Name", "City"]]));
  const withSheet = (xml) => zipSync({ ...parts, "xl/worksheets/sheet1.xml": strToU8(xml) });
  const farCell = '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>';
  const rowsOf = (count) => `Name,Category,City\n${"A,dj,Boston\n".repeat(count)}`;
  for (const [file, code] of [
    ["", "sheet_empty"],
    ["Name,Category,City\n", "sheet_empty"],
    ['Name,Category,City\n"Moth,band,Boston\nLeak,dj,Boston', "sheet_stray_quote"],
    [Buffer.from("89504e470d0a1a0a0000000d49484452", "hex"), "sheet_unreadable"],
    ["PK\x03\x04 and then nothing", "sheet_unreadable"],
    [rowsOf(2001), "sheet_too_many_rows"],
    [withSheet(" ".repeat(31 * 2 ** 20)), "sheet_unpacks_too_large"],
    [
      withSheet(`<worksheet><sheetData>${farCell}</sheetData></worksheet>`),
      "sheet_unpacks_too_large",
    ],
  ]) {
    await assert.rejects(readSheet(Buffer.from(file)), { code });
  }
  assert.equal((await readSheet(Buffer.from(rowsOf(2000)))).rows.length, 2000);
});

test("formulas are written as text, and negative amounts as numbers", () => {
  assert.equal(
    toCsv([["=1+1", "@a", "-x", "-12.50", -3]]),
    `\ufeff"'=1+1","'@a","'-x",-12.50,-3\r\n`,
  );
});

test("the template imports as it is, in both languages", async () => {
  for (const language of ["en", "es"]) {
    const sheet = await readSheet(Buffer.from(toCsv(templateTable(translatorFor(language)))));
    assert.ok(sheet.columns.every(({ field }) => field));
    assert.equal((await planImport(sheet, { acts: [], t }))[0].outcome, "create");
  }
});

test("any roster's export imports back unchanged", async () => {
  const cityIds = [];
  let rank = 0;
  for (const { id } of citiesByPopulation()) if (rank++ % 97 === 0) cityIds.push(id);
  const words = fc
    .string({ unit: fc.constantFrom(..."aZñ=+@'\",; 1"), minLength: 1, maxLength: 12 })
    .map((text) => text.trim() || "Act");
  const anyAct = fc.record({
    stageName: words,
    categories: fc.shuffledSubarray(CATEGORIES, { minLength: 1 }),
    cityId: fc.constantFrom(...cityIds),
    travelRadiusKm: fc.integer({ min: 1, max: 20000 }),
    feeMin: fc.option(fc.integer({ min: 0, max: 1e6 })),
    feeMax: fc.option(fc.integer({ min: 1e6, max: 1e9 })),
    currency: fc.constantFrom("USD", "EUR", "JPY", "KWD"),
    commissionPct: fc.integer({ min: 0, max: 5000 }).map((points) => points / 100),
    genres: fc.array(words, { maxLength: 2 }),
    setLengthMin: fc.option(fc.integer({ min: 1, max: 1440 })),
    bio: fc.array(words, { maxLength: 3 }).map((lines) => lines.join("\r\n")),
    riderNotes: words,
    isManaged: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(anyAct, { minLength: 1 }),
      fc.constantFrom("en", "es"),
      async (acts, language) => {
        const rows = await plan(toCsv(rosterTable(acts, translatorFor(language))), { acts });
        assert.deepEqual(
          rows.map(({ outcome, faults }) => faults[0] ?? outcome),
          acts.map(() => "unchanged"),
        );
      },
    ),
    { seed: 6, numRuns: 200 },
  );
});
