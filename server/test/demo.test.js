import assert from "node:assert/strict";
import { test } from "node:test";
import { ROLES } from "@talent-booking/domain/schemas/accounts";
import { bookings } from "../src/bookings/tables.js";
import { clientFor } from "../src/demo/client.js";
import { seedDemo } from "../src/demo/seed.js";
import { notifications } from "../src/notifications/tables.js";
import { presentNotification } from "../src/notifications/wording.js";
import { auditLedger } from "../src/payments/audit.js";
import { createServer } from "../src/server.js";
import { assertRefused } from "./support/assertions.js";
import { useMarketplace } from "./support/useMarketplace.js";

const market = await useMarketplace();
await seedDemo(market);

test("the demo has bookings at each stage, and its money adds up", async () => {
  const stages = await market.ctx.db.selectDistinct({ status: bookings.status }).from(bookings);
  for (const stage of [
    "draft",
    "awaiting_signatures",
    "awaiting_payment",
    "confirmed",
    "performed",
    "paid_out",
    "cancelled",
  ]) {
    assert.ok(
      stages.some(({ status }) => status === stage),
      stage,
    );
  }
  assert.deepEqual(await auditLedger(market.ctx), []);
});

test("every notification in the demo reads as a sentence, in both languages", async () => {
  for (const notification of await market.ctx.db.select().from(notifications)) {
    for (const [role, language] of [
      ["talent", "en"],
      ["organizer", "es"],
    ]) {
      const { title, body } = presentNotification(notification, { role, language });
      assert.doesNotMatch(`${title} ${body}`, /\{\{|undefined|NaN|\.(title|body)/);
    }
  }
});

test("one-tap sign-in exists only in the demo", async (t) => {
  await assertRefused(market.signedOut.attempt.post("/demo/sign-in", { role: "talent" }), 404);

  const { settings, database } = market.ctx;
  const demo = await createServer({ settings: { ...settings, demo: true }, database });
  t.after(demo.close);
  for (const role of ROLES) {
    assert.equal((await clientFor(demo).post("/demo/sign-in", { role })).user.role, role);
  }
});
