import assert from "node:assert/strict";
import { after, test } from "node:test";
import { sql } from "drizzle-orm";
import { openTestDatabase } from "../support/database.js";

const { db, close } = await openTestDatabase();
after(close);
const firstRow = async (query, handle = db) => (await handle.execute(query)).rows[0];

test("both engines answer with the same types, in UTC", async () => {
  const row = await firstRow(sql`
    select count(*), ${Buffer.from([0, 255])}::bytea as bytes, current_setting('timezone') as zone`);
  assert.deepEqual(row, { count: 1, bytes: Buffer.from([0, 255]), zone: "UTC" });
});

test("a query that fails, at any stage, leaves the next one its own answer", async () => {
  const failures = [
    [sql`select nonsense(${1})`, "42883"],
    [sql`select ${"x"}::int`, "22P02"],
    [sql`select 1 / (n - ${2}) from generate_series(1, 3) n`, "22012"],
    ["select nonsense", "42703"],
  ];
  for (const [query, code] of failures) {
    for (const run of [() => db.execute(query), () => db.transaction((tx) => tx.execute(query))]) {
      const [failed, next] = await Promise.allSettled([
        run(),
        firstRow(sql`select ${code} as code`),
      ]);
      assert.equal(failed.reason.cause.code, code);
      assert.deepEqual(next.value, { code });
    }
  }
});

test("a query from outside is no part of an open transaction", async () => {
  await db.execute("create table scratch (n int)");
  let outside;
  const undone = db.transaction(async (tx) => {
    await tx.execute("insert into scratch values (1)");
    outside = db.execute("insert into scratch values (2)").then(() => {});
    await tx.execute("select 1");
    tx.rollback();
  });
  await assert.rejects(undone);
  await outside;
  assert.deepEqual((await db.execute("select n from scratch")).rows, [{ n: 2 }]);
});

test("a transaction may start several queries at once", async (t) => {
  const warning = t.mock.fn();
  process.on("warning", warning);
  const rows = await db.transaction((tx) =>
    Promise.all([1, 2, 3].map((n) => firstRow(sql`select ${n}::int as n`, tx))),
  );
  await new Promise(setImmediate);
  assert.deepEqual(rows, [{ n: 1 }, { n: 2 }, { n: 3 }]);
  assert.equal(warning.mock.callCount(), 0);
});
