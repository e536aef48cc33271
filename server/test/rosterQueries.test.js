import assert from "node:assert/strict";
import { it } from "node:test";
import { rosterScreens, seedRoster } from "../../bench/support/seedRoster.js";
import { useMarketplace } from "./support/useMarketplace.js";

const market = await useMarketplace();

it("a representative's screens take as many queries for 25 acts as for one", async (t) => {
  const [small, large] = [await seedRoster(market, 1), await seedRoster(market, 25)];
  const { mock } = t.mock.method(market.ctx.db.$client, "query");

  async function queriesFor(agent, path) {
    mock.resetCalls();
    await agent.get(path);
    return mock.callCount();
  }

  for (const [screen, path] of Object.entries(rosterScreens(market.clock.now()))) {
    const queries = await queriesFor(small, path);
    assert.ok(queries > 1, `${screen} was counted`);
    assert.equal(await queriesFor(large, path), queries, screen);
  }
});
