import assert from "node:assert/strict";
import { test } from "node:test";
import { sql } from "drizzle-orm";
import Fastify from "fastify";
import { loggerOptions } from "../../src/platform/logging.js";
import { openTestDatabase } from "../support/database.js";

test("a logged fault names its cause and route, but no parameter, header or address", async (t) => {
  const { db, close } = await openTestDatabase();
  t.after(close);
  let log = "";
  const stream = { write: (line) => (log += line) };
  const app = Fastify({ logger: { ...loggerOptions({ logLevel: "info" }), stream } });
  app.get("/invites/:code", async (request) => {
    const failedQuery = db.execute(sql`insert into secrets values (null, ${"hunter2"})`);
    const failedCall = Object.assign(new Error("provider down"), { config: { apiKey: "hunter2" } });
    for (const err of [await failedQuery.catch((error) => error), failedCall]) {
      request.log.error({ err, req: request }, "failed");
    }
    return "done";
  });

  await app.inject({ url: "/invites/hunter2", headers: { authorization: "Bearer hunter2" } });
  assert.match(log, /violates not-null constraint.*provider down/s);
  assert.match(log, /\/invites\/:code/);
  assert.doesNotMatch(log, /hunter2/);
});
