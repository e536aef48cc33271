import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { join } from "node:path";
import { test } from "node:test";
import { checkGateway } from "../../src/payments/conformance.js";
import { createTestGateway } from "../../src/payments/testGateway.js";
import { openTestDatabase } from "../support/database.js";
import { folderGatewayEnv } from "../support/folderGateway.js";
import { runCommand, siteFor } from "../support/processes.js";

const SANDBOX = {
  card: "4242424242424242",
  declinedCard: "4000000000000002",
  account: "000123456789",
  failingAccount: "000111111116",
  currency: "USD",
};

test("the conformance check passes the test gateway, and catches faulty ones", async (t) => {
  const { db, close } = await openTestDatabase();
  t.after(close);
  const sound = createTestGateway(db);
  async function failuresOf(faults) {
    const results = await checkGateway(() => ({ ...sound, ...faults }), SANDBOX);
    return results.filter(({ problem }) => problem).map(({ name }) => name);
  }

  assert.deepEqual(await failuresOf({}), []);
  const ignoresKeys = (order) => sound.refund({ ...order, key: randomUUID() });
  assert.deepEqual(await failuresOf({ refund: ignoresKeys }), [
    "refunds part of a charge once for one key",
  ]);
  const keepsNumber = async (number) => ({ token: number, last4: number.slice(-4) });
  assert.ok(
    (await failuresOf({ saveCard: keepsNumber })).includes(
      "saves a card, and refuses a bad number",
    ),
  );
  assert.equal((await failuresOf({ lookup: async () => null })).length, 4);
});

test("an operator runs it on a module", async (t) => {
  const { folder } = await siteFor(t, { onPostgres: false });
  const env = folderGatewayEnv(join(folder, "gateway"), 5);
  const check = (...options) =>
    runCommand(["gateway", "check", env.PAYMENT_GATEWAY, ...options], env);
  assert.equal((await check()).code, 0);

  const { code, output } = await check("--declined-card", SANDBOX.card);
  assert.equal(code, 1);
  assert.match(output, /FAILED {2}answers a decline/);
});
