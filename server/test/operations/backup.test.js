import assert from "node:assert/strict";
import { readFile, stat, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { test } from "node:test";
import { fileURLToPath } from "node:url";
import { gunzipSync, gzipSync } from "node:zlib";
import sharp from "sharp";
import { listForeignKeys } from "../../src/backups/catalog.js";
import { dumpDatabase } from "../../src/backups/dump.js";
import { readBackup, saveBackup } from "../../src/backups/file.js";
import { restoreBackup } from "../../src/backups/restore.js";
import { openTestDatabase } from "../support/database.js";
import { folderGatewayEnv, readGatewayBooks } from "../support/folderGateway.js";
import { startMarketplace } from "../support/marketplace.js";
import { eventually, siteFor } from "../support/processes.js";
import { remoteMarketplace } from "../support/remoteMarketplace.js";

async function rowsIn(file) {
  const all = [];
  for await (const { table, rows = [] } of readBackup(file)) {
    all.push(...rows.map((row) => `${table} ${row}`));
  }
  return all.sort();
}

async function uploadPicture(person) {
  const create = { width: 40, height: 30, channels: 3, background: "teal" };
  const form = new FormData();
  form.set("file", new Blob([await sharp({ create }).png().toBuffer()]), "stage.png");
  return new URL((await person.post("/uploads", form)).url, "http://server").pathname;
}

test("a restore gives back every row, or changes nothing", async (t) => {
  const { folder } = await siteFor(t, { onPostgres: false });
  const [file, spoiled, copy] = ["file", "spoiled", "copy"].map((name) => join(folder, name));
  const [market, target] = await Promise.all([startMarketplace(), openTestDatabase()]);
  t.after(() => Promise.all([market.close(), target.close()]));
  const [organizer, act] = await Promise.all([market.organizer(), market.talent()]);
  const awkward = 'Bar, "NY"; (A) \\N {x}\n\t🎸 NULL';
  await market.book({ organizer, act, message: awkward, terms: { clauses: [awkward, "NULL"] } });
  await saveBackup(dumpDatabase(market.ctx.db), file);
  const foreignKeys = new Set(await listForeignKeys(target.db));

  const bytes = await readFile(file);
  const text = gunzipSync(bytes).toString();
  const mistakes = [
    [Buffer.from("some other file"), /not a complete backup/],
    [bytes.subarray(0, -200), /not a complete backup/],
    [gzipSync(text.replace(/.*\n$/, "")), /not a complete backup/],
    [gzipSync(text.replace('"schema":"', '"schema":"newer')), /Upgrade first/],
  ];
  for (const [content, explanation] of mistakes) {
    await writeFile(spoiled, content);
    await assert.rejects(restoreBackup(target.db, spoiled), explanation);
  }

  await restoreBackup(target.db, file);
  await saveBackup(dumpDatabase(target.db), copy);
  assert.deepEqual(await rowsIn(copy), await rowsIn(file));
  assert.deepEqual(new Set(await listForeignKeys(target.db)), foreignKeys);
  await assert.rejects(target.db.execute("delete from ledger_entries"), ({ cause }) =>
    /append-only/.test(cause.message),
  );
  await assert.rejects(restoreBackup(target.db, file), /already has users/);
});

test("a backup made before the latest migration is restored whole, and migrated", async (t) => {
  const { folder } = await siteFor(t, { onPostgres: false });
  // A paid booking and a photo, as the server saved them when that migration was its last.
  const file = fileURLToPath(new URL("atMigration0001.backup", import.meta.url));
  const copy = join(folder, "copy");
  const target = await openTestDatabase();
  t.after(() => target.close());

  await restoreBackup(target.db, file);
  await saveBackup(dumpDatabase(target.db), copy);
  const withoutEmptyLastColumns = (rows) => rows.map((row) => row.replace(/,*\)$/, ")"));
  assert.deepEqual(
    withoutEmptyLastColumns(await rowsIn(copy)),
    withoutEmptyLastColumns(await rowsIn(file)),
  );
  await assert.rejects(target.db.execute("delete from ledger_entries"), ({ cause }) =>
    /append-only/.test(cause.message),
  );
});

// With PostgreSQL at hand this also moves the marketplace there, and back.
test("a marketplace moves by its backup, and an older backup repeats no payout", async (t) => {
  const first = await siteFor(t, { onPostgres: false });
  const books = join(first.folder, "gateway");
  const env = folderGatewayEnv(books);
  Object.assign(first.env, env);
  const file = join(first.folder, "backup");
  let server = await first.serve();
  const market = remoteMarketplace(() => server.url);
  const [organizer, agent] = await Promise.all([market.organizer(), market.representative()]);
  const act = await market.managedAct(agent);
  const picture = await uploadPicture(agent);
  const download = async () => (await agent.attempt.get(picture.replace("/api", ""))).bytes;
  const pixels = await download();
  const path = `/bookings/${(await market.book({ organizer, act, gigFields: { inDays: 3 } })).id}`;

  async function cancelLateAndSettle() {
    await organizer.post(`${path}/cancel`, { refund: 55_000 });
    await eventually(async () => assert.equal((await act.get(path)).payout.status, "paid"));
    await eventually(() => assert.equal(readGatewayBooks(books).movements.length, 4));
  }

  assert.equal((await first.run(["backup", file])).code, 0);
  assert.equal((await stat(file)).mode & 0o777, 0o600);
  await cancelLateAndSettle();
  await server.stop();
  const settled = readGatewayBooks(books);

  const second = await siteFor(t, { env });
  assert.equal((await second.run(["restore", file])).code, 0);
  server = await second.serve();
  assert.equal((await act.get(path)).status, "confirmed");
  assert.equal((await sharp(await download()).metadata()).width, 40);
  assert.equal((await second.run(["audit"])).code, 1, "it finds what happened after the backup");

  await cancelLateAndSettle();
  await eventually(async () => assert.equal((await second.run(["audit"])).code, 0));
  assert.deepEqual(readGatewayBooks(books), settled);

  const third = await siteFor(t, { onPostgres: false, env });
  assert.equal((await second.run(["backup", file])).code, 0);
  assert.equal((await third.run(["restore", file])).code, 0);
  server = await third.serve();
  assert.equal((await act.get(path)).payout.net, 40_000);
  assert.deepEqual(await download(), pixels);
  assert.equal((await market.book({ organizer, act })).invoice.number, "INV-0002");
});
