import assert from "node:assert/strict";
import fs from "node:fs";
import { mkdir } from "node:fs/promises";
import { syncBuiltinESMExports } from "node:module";
import { join } from "node:path";
import { describe, test } from "node:test";
import { tidy } from "../../src/platform/database/embeddedOnDisk.js";
import { FolderInUse, lockFolder } from "../../src/platform/database/folderLock.js";
import { openDatabase } from "../../src/platform/database/open.js";
import { postgresUrl } from "../support/database.js";
import { siteFor } from "../support/processes.js";

describe("the embedded database", { skip: Boolean(postgresUrl) }, () => {
  test("flushes every commit, and clears away dead rows", async (t) => {
    const { folder } = await siteFor(t);
    const { db, close } = await openDatabase({ dataDir: folder });
    await db.execute("create table scratch as select generate_series(1, 500) as n");

    const flush = t.mock.method(fs, "fsyncSync");
    syncBuiltinESMExports();
    for (let n = 1; n <= 5; n += 1) await db.execute(`update scratch set n = ${n}`);
    assert.ok(flush.mock.callCount() >= 5);

    await tidy(db.$client);
    const { rows } = await db.execute(
      "select vacuum_count, analyze_count from pg_stat_user_tables where relname = 'scratch'",
    );
    assert.deepEqual(rows, [{ vacuum_count: 1, analyze_count: 1 }]);
    await close();
  });

  test("gives its folder to one of many rivals, however long the path", async (t) => {
    const folder = join((await siteFor(t)).folder, "deep".repeat(50));
    await mkdir(folder);
    const tries = await Promise.allSettled(Array.from({ length: 5 }, () => lockFolder(folder)));
    assert.equal(tries.filter(({ reason }) => reason instanceof FolderInUse).length, 4);

    await tries.find(({ value }) => value).value.release();
    await (await lockFolder(folder)).release();
  });
});
