import assert from "node:assert/strict";
import { test } from "node:test";
import { MAX_SHEET_BYTES } from "@talent-booking/domain/rosterSheets";
import { represent } from "../src/demo/representation.js";
import { assertHas, assertRefused } from "./support/assertions.js";
import { useMarketplace } from "./support/useMarketplace.js";

const market = await useMarketplace();
const BYTES = { "content-type": "application/octet-stream" };

const attemptImport = (person, file, query = "", headers = BYTES) =>
  person.attempt.post(`/roster/import?${query}`, Buffer.from(file), headers);
const rowsOf = async (...request) => (await attemptImport(...request)).body.rows;
const outcomesOf = async (...request) => (await rowsOf(...request)).map(({ outcome }) => outcome);
const rosterOf = async (agent) => (await agent.get("/roster?limit=100")).items;

const SHEET = `Artist,Type,City,Min fee,Max fee,Commission,Genres,Bio
Tin Roof,band,Memphis,"$1,200",2000,12.5%,"Blues, Soul",Loud.
Moth,dj,"Springfield, US",,,,,
Heckle,comedian,"Boston, MA",,,65,,`;

test("a preview writes nothing; the import takes the good rows", async () => {
  const agent = await market.representative();
  const preview = await rowsOf(agent, SHEET, "dryRun=true");
  assert.deepEqual(
    preview.map(({ outcome }) => outcome),
    ["create", "error", "error"],
  );
  assertHas(preview[0], { line: 2, city: "Memphis", feeMin: 120000, travelRadiusKm: 100 });
  assert.match(preview[2].message, /Commission.*50/);
  assert.deepEqual(await rosterOf(agent), []);

  const [{ talentId }] = await rowsOf(agent, SHEET);
  assert.equal((await rosterOf(agent)).length, 1);
  assertHas(await agent.get(`/talent/${talentId}`), {
    stageName: "Tin Roof",
    managedByRepId: agent.id,
    feeMax: 200000,
    commissionPct: 12.5,
    genres: ["Blues", "Soul"],
    bio: "Loud.",
  });
});

test("which city is asked once", async () => {
  const agent = await market.representative();
  const [, { cityChoices }] = await rowsOf(agent, SHEET, "dryRun=true");
  const illinois = cityChoices.find(({ region }) => region === "Illinois");
  assertHas((await rowsOf(agent, SHEET, `cities=3:${illinois.id}`))[1], {
    outcome: "create",
    cityId: illinois.id,
  });
  assert.deepEqual(await outcomesOf(agent, SHEET), ["unchanged", "unchanged", "error"]);
  await assertRefused(attemptImport(agent, SHEET, "cities=3:1"), 400);
});

test("importing again updates what the row states, and leaves the rest", async () => {
  const agent = await market.representative();
  const [{ talentId }] = await rowsOf(agent, SHEET);
  const [row] = await rowsOf(
    agent,
    "Name,Category,City,Commission,Bio\ntin roof,band,Nashville,20,",
  );
  assertHas(row, { outcome: "update", talentId, changed: ["commissionPct", "cityId"] });
  assertHas(await agent.get(`/talent/${talentId}`), {
    stageName: "Tin Roof",
    city: "Nashville",
    commissionPct: 20,
    feeMin: 120000,
    bio: "Loud.",
  });
  assert.equal((await agent.get(`/talent/${talentId}/activity`)).items.length, 1);
  const [tooHigh] = await rowsOf(agent, "Name,Category,City,Min fee\nTin Roof,band,Nashville,5000");
  assert.match(tooHigh.message, /maximum cannot be less/);
});

test("the same file sent several times at once makes no duplicates", async () => {
  const agent = await market.representative();
  await Promise.all([1, 2, 3, 4].map(() => attemptImport(agent, SHEET)));
  assert.equal((await rosterOf(agent)).length, 1);
});

test("another agency's act of the same name is left alone", async () => {
  const rival = await market.managedAct(await market.representative(), { stageName: "Tin Roof" });
  assert.equal((await outcomesOf(await market.representative(), SHEET))[0], "create");
  assert.equal((await rival.get(`/talent/${rival.talentId}`)).city, "Austin");
});

test("columns that are not recognised can be named", async () => {
  const agent = await market.representative();
  const file = "Who,Notes,What,Where\nMoth,call first,dj,Denver";
  const { body } = await attemptImport(agent, file, "dryRun=true");
  assert.deepEqual(body.missingFields, ["stageName", "categories", "city"]);
  assert.deepEqual(body.columns[3], { title: "Where", field: null, sample: "Denver" });
  await assertRefused(attemptImport(agent, file), 400, "sheet_missing_columns");
  await assertRefused(attemptImport(agent, file, "columns=city,city"), 400, "invalid_input");
  assert.deepEqual(await outcomesOf(agent, file, "columns=stageName,,categories,city"), ["create"]);
});

test("the export imports back unchanged, and an act with an owner is not a file's to change", async () => {
  const agent = await market.representative();
  await market.managedAct(agent, { stageName: "=1+1", city: "Portland, Maine" });
  const owner = await market.talent({ stageName: "Own Boss" });
  await represent(agent, owner, 10);

  const file = await agent.get("/roster/export.csv");
  assert.ok(file.includes(`"'=1+1"`));
  assert.deepEqual(await outcomesOf(agent, file), ["unchanged", "unchanged"]);
  const [, changed] = await rowsOf(agent, file.replace("10%", "30%"));
  assert.match(changed.message, /its own account/);
  assert.deepEqual(await outcomesOf(agent, await agent.get("/roster/template.csv")), ["create"]);
});

test("a file is taken whatever it is labelled, and refused when empty or too large", async () => {
  const agent = await market.representative();
  for (const type of ["text/csv", "text/plain", "application/vnd.ms-excel"]) {
    assert.equal((await rowsOf(agent, SHEET, "dryRun=true", { "content-type": type })).length, 3);
  }
  await assertRefused(attemptImport(agent, ""), 400, "sheet_empty");
  await assertRefused(attemptImport(agent, Buffer.alloc(MAX_SHEET_BYTES + 1, "a")), 413);
  await assertRefused(attemptImport(await market.talent(), SHEET), 403);
});
