import { sql } from "drizzle-orm";
import { prepared } from "../platform/context.js";

/**
 * A prepared statement for each role, with and without one act singled out, so that each has its
 * own plan. `build` gets placeholders in place of the user's ids and of `talentId`.
 */
export function scopedStatement(name, build) {
  return (ctx, { talentId, ...values }) => {
    const { id, role, talentId: ownActId } = ctx.user;
    const run = prepared(`${name} ${role} ${talentId ? "one" : "all"}`, (db) =>
      build(db, {
        user: { role, id: sql.placeholder("userId"), talentId: sql.placeholder("ownActId") },
        talentId: talentId ? sql.placeholder("talentId") : undefined,
      }),
    );
    return run(ctx, { ...values, userId: id, ownActId, talentId });
  };
}
