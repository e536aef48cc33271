import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { chargeKey, transferKey } from "./keys.js";

const AMOUNT = 1050;

function assertSucceeded(outcome, amount = AMOUNT) {
  assert.equal(outcome?.status, "succeeded", `the status was ${outcome?.status}, not succeeded`);
  assert.equal(outcome.amount, amount, `the amount was ${outcome.amount}, not ${amount}`);
  assert.ok(typeof outcome.ref === "string" && outcome.ref, "the outcome has no ref");
}

const assertFailed = (outcome) =>
  assert.equal(outcome?.status, "failed", `the status was ${outcome?.status}, not failed`);

function assertOneOperation(outcomes, amount) {
  for (const outcome of outcomes) assertSucceeded(outcome, amount);
  assert.equal(new Set(outcomes.map(({ ref }) => ref)).size, 1, "one key made several operations");
}

async function assertSaves(save, number) {
  const { token, last4 } = (await save(number)) ?? {};
  assert.ok(typeof token === "string" && token, "a good number got no token");
  assert.ok(!token.includes(number), "the token holds the number, and tokens are stored");
  assert.equal(last4, number.slice(-4), "last4 is not the number's last four digits");
  assert.ok(!(await save("1")), "a bad number was saved");
}

/** What the marketplace relies on, by name. `open` makes a new instance of the gateway. */
async function requirementsOf(open, { card, declinedCard, account, failingAccount, currency }) {
  const gateway = await open();
  const order = (key, details) => ({ key, amount: AMOUNT, currency, ...details });
  const chargeOrder = async (number) =>
    order(chargeKey({ id: randomUUID(), contractVersion: 1 }, 1), {
      cardToken: (await gateway.saveCard(number)).token,
    });
  const transferOrder = async (number, key = transferKey(randomUUID(), "net")) =>
    order(key, { accountToken: (await gateway.saveAccount(number)).token });

  async function assertMadeOnce(operation, request) {
    const other = await open();
    const atOnce = await Promise.allSettled([gateway, other].map((one) => one[operation](request)));
    // Refusing to answer a twin that is still under way is allowed: it is asked again later.
    const answered = atOnce.flatMap(({ value }) => value ?? []);
    const later = [await gateway[operation](request), await (await open()).lookup(request.key)];
    assertOneOperation([...answered, ...later], request.amount);
  }

  return {
    "saves a card, and refuses a bad number": () => assertSaves((n) => gateway.saveCard(n), card),
    "saves an account, and refuses a bad number": () =>
      assertSaves((n) => gateway.saveAccount(n), account),
    "knows nothing of an unused key": async () =>
      assert.ok(
        !(await gateway.lookup(transferKey(randomUUID(), "net"))),
        "lookup found something",
      ),
    "charges once for one key": async () => assertMadeOnce("charge", await chargeOrder(card)),
    "charges again for another key": async () => {
      const first = await gateway.charge(await chargeOrder(card));
      const second = await gateway.charge(await chargeOrder(card));
      assertSucceeded(second);
      assert.notEqual(first.ref, second.ref, "two keys gave one ref");
    },
    "answers a decline without throwing, and keeps to it": async () => {
      const request = await chargeOrder(declinedCard);
      assertFailed(await gateway.charge(request));
      assertFailed(await gateway.charge(request));
      assert.notEqual((await gateway.lookup(request.key))?.status, "succeeded", "lookup says paid");
    },
    "refunds part of a charge once for one key": async () => {
      const { ref } = await gateway.charge(await chargeOrder(card));
      const key = transferKey(randomUUID(), "refund");
      await assertMadeOnce("refund", order(key, { chargeRef: ref, amount: 500 }));
    },
    "transfers once for one key": async () =>
      assertMadeOnce("transfer", await transferOrder(account)),
    "lets a failed transfer's key be used with another account": async () => {
      const request = await transferOrder(failingAccount);
      assertFailed(await gateway.transfer(request));
      await assertMadeOnce("transfer", await transferOrder(account, request.key));
    },
  };
}

/** Runs every check in turn: `[{ name, problem }]`, with no `problem` where it passed. */
export async function checkGateway(open, sandbox) {
  const results = [];
  for (const [name, check] of Object.entries(await requirementsOf(open, sandbox))) {
    const problem = await check().catch((error) => String(error?.message ?? error).split("\n")[0]);
    results.push({ name, problem });
  }
  return results;
}
