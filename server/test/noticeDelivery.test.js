import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { represent } from "../src/demo/representation.js";
import { notify } from "../src/notifications/notify.js";
import { transact } from "../src/platform/context.js";
import { postgresUrl } from "./support/database.js";
import { eventually } from "./support/processes.js";
import { useMarketplace } from "./support/useMarketplace.js";

const market = await useMarketplace();

const noticeTo = (to, once) => ({
  to,
  once,
  kind: "chat.unread",
  subject: { type: "thread", id: randomUUID() },
  values: { title: "Harbor Gala", act: "Velvet Hour" },
});

/** How many times each person's device hears `notice` when it is sent `times` times. */
async function timesHeard(people, notice, times = 1) {
  const heard = people.map(() => []);
  for (const [position, person] of people.entries()) {
    const socket = await market.connect(person);
    socket.on("notification", ({ subject }) => heard[position].push(subject.id));
  }
  for (let sent = 0; sent < times; sent++) await notify(market.ctx, notice);
  const last = noticeTo(notice.to);
  await notify(market.ctx, last);
  await eventually(() => assert.ok(heard.every((ids) => ids.includes(last.subject.id))));
  return heard.map((ids) => ids.filter((id) => id === notice.subject.id).length);
}

test("someone whom an audience names twice hears its notice once", async () => {
  const [organizer, agent] = [await market.organizer(), await market.representative()];
  const act = await market.talent();
  await represent(agent, act);
  const notice = noticeTo({ organizerId: organizer.id, talentId: act.talentId, userId: agent.id });
  assert.deepEqual(await timesHeard([organizer, agent, act], notice), [1, 1, 1]);
});

test("a notice that is sent only once is not heard again", async () => {
  const act = await market.talent();
  assert.deepEqual(await timesHeard([act], noticeTo({ talentId: act.talentId }, "first"), 3), [1]);
});

test("delivery keeps its saved plan as the marketplace grows", { skip: !postgresUrl }, async () => {
  await market.organizer();
  // Plans belong to a connection, and a transaction stays on one.
  await transact(market.ctx, async (ctx) => {
    async function freshPlansAfterTenNotices() {
      await ctx.db.execute("analyze users");
      for (let sent = 0; sent < 10; sent++) await notify(ctx, noticeTo({ userId: randomUUID() }));
      const { rows } = await ctx.db.execute(
        "select sum(custom_plans)::int as plans from pg_prepared_statements",
      );
      return rows[0].plans;
    }
    const whileSmall = await freshPlansAfterTenNotices();
    await ctx.db.execute(`
      insert into users select copy.* from (select users from users limit 1) model, generate_series(1, 2000) n,
        jsonb_populate_record(model.users, jsonb_build_object('id', md5(n::text), 'email', n || '@example.com')) copy`);
    assert.equal(await freshPlansAfterTenNotices(), whileSmall);
  });
});
