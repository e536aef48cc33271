import assert from "node:assert/strict";
import { mkdir, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { test } from "node:test";
import { gzipSync } from "node:zlib";
import { createServer } from "../../src/server.js";
import { readSettings } from "../../src/platform/settings.js";
import { openTestDatabase } from "../support/database.js";
import { siteFor } from "../support/processes.js";

const SCRIPT = "/_expo/static/js/entry-abc123.js";

test("the built web app is served beside the API", async (t) => {
  const { folder } = await siteFor(t, { onPostgres: false });
  const built = join(folder, "built");
  await mkdir(join(built, "_expo/static/js"), { recursive: true });
  await writeFile(join(built, "index.html"), "<title>App</title>");
  await writeFile(join(built, SCRIPT), "start()");
  await writeFile(join(built, `${SCRIPT}.gz`), gzipSync("start()"));
  await writeFile(join(folder, "beside.txt"), "private");

  const database = await openTestDatabase();
  const settings = readSettings({ WEB_APP_DIR: built, LOG_LEVEL: "silent" });
  const { app, close } = await createServer({ settings, database });
  t.after(() => close().then(database.close));

  await t.test("any address of the app answers its page, never from a stale cache", async () => {
    for (const url of ["/", "/booking/7?do=pay", "/invite/a.b", "/%2e%2e/beside.txt", "//x"]) {
      const { statusCode, body, headers } = await app.inject(url);
      assert.deepEqual([statusCode, body], [200, "<title>App</title>"], url);
      assert.equal(headers["cache-control"], "no-cache");
      assert.match(headers["content-security-policy"], /^default-src 'self'/);
    }
  });

  await t.test("scripts are compressed for those who ask, and cached for good", async () => {
    const { headers } = await app.inject({
      url: SCRIPT,
      headers: { "accept-encoding": "br, gzip" },
    });
    assert.equal(headers["content-encoding"], "gzip");
    assert.match(headers["content-type"], /javascript/);
    assert.match(headers["cache-control"], /immutable/);
    assert.equal((await app.inject(SCRIPT)).body, "start()");
  });

  await t.test("a missing script or API route is a 404, not the page", async () => {
    assert.equal((await app.inject("/_expo/static/js/old.js")).statusCode, 404);
    assert.equal((await app.inject("/api/nothing")).json().error.code, "not_found");
  });
});
