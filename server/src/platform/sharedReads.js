import DataLoader from "dataloader";
import { sql } from "drizzle-orm";
import { givenRows } from "./statementInput.js";
import { statement } from "./statements.js";

const BATCHING = { cache: false, batchScheduleFn: setImmediate };

/**
 * Like `firstRow`, for a signed-in read whose values have these SQL `types`, but calls that arrive
 * together share one round trip. Each is still answered for its own user. A call inside a
 * transaction stays in it, alone. `build` must give an alias to each thing that it selects.
 */
export function sharedRead(types, build) {
  const call = givenRows("calls", { place: "int", userId: "uuid", ownActId: "uuid", ...types });
  const run = statement((ctx) => {
    const user = { role: ctx.user.role, id: call.userId, talentId: call.ownActId };
    // The limit also keeps this a lookup for each call, however many calls the planner expects.
    const row = build({ ...ctx, user }, call)
      .limit(sql`1`)
      .as("found");
    return ctx.db
      .select({ place: call.place, ...row._.selectedFields })
      .from(call.rows)
      .crossJoinLateral(row);
  });

  async function readAll(calls) {
    const asked = calls.map(({ ctx: { user }, values }, place) => ({
      place,
      userId: user.id,
      ownActId: user.talentId,
      ...values,
    }));
    const rows = await run(calls[0].ctx, { calls: JSON.stringify(asked) });
    const byPlace = new Map(rows.map((row) => [row.place, row]));
    return asked.map(({ place }) => byPlace.get(place));
  }

  const loadersByDb = new WeakMap();
  return async (ctx, values) => {
    if (ctx.committed) return (await readAll([{ ctx, values }]))[0];
    if (!loadersByDb.has(ctx.db)) loadersByDb.set(ctx.db, {});
    const byRole = loadersByDb.get(ctx.db);
    byRole[ctx.user.role] ??= new DataLoader(readAll, BATCHING);
    return byRole[ctx.user.role].load({ ctx, values });
  };
}
