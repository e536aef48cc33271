import { and, eq } from "drizzle-orm";
import { resolveAudiences } from "../notifications/audience.js";
import { found } from "../platform/errors.js";
import { isPartyTo } from "../talent/authority.js";
import { threads } from "./tables.js";

/** Asked on every event and request, so a removed representative loses a thread at once. */
export async function requireThread(ctx, id, { lock } = {}) {
  const query = ctx.db
    .select()
    .from(threads)
    .where(and(eq(threads.id, id), isPartyTo(ctx.user, threads)));
  const [thread] = await (lock ? query.for("no key update") : query);
  return found(thread);
}

export async function memberIdsOf(ctx, { organizerId, talentId }) {
  const [members] = await resolveAudiences(ctx, [{ organizerId, talentId }]);
  return members.map(({ id }) => id);
}
