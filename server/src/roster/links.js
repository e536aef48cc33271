import { and, eq } from "drizzle-orm";
import { notify } from "../notifications/notify.js";
import { found } from "../platform/errors.js";
import { linkIsActive, requireAct } from "../talent/authority.js";
import { rosterLinks } from "./tables.js";

export const isActiveLinkOf = (talentId) => and(eq(rosterLinks.talentId, talentId), linkIsActive);

export const findActiveLink = async (ctx, talentId) =>
  (await ctx.db.select().from(rosterLinks).where(isActiveLinkOf(talentId)))[0];

/** The act, locked, and its active link, for either side of that link. */
export async function lockLink(ctx, talentId) {
  const act = await requireAct(ctx, talentId, { lock: true });
  return { act, link: found(await findActiveLink(ctx, act.id)) };
}

export async function updateLink(ctx, { id }, changes) {
  const [link] = await ctx.db
    .update(rosterLinks)
    .set(changes)
    .where(eq(rosterLinks.id, id))
    .returning();
  return link;
}

export const tellOwner = (ctx, act, event, values) =>
  notify(ctx, {
    to: { talentId: act.id },
    kind: `roster.${event}`,
    subject: { type: "representation", id: act.id },
    values: { act: act.stageName, ...values },
  });

export const tellRepresentative = (ctx, act, link, event, values) =>
  notify(ctx, {
    to: { userId: link.repUserId },
    kind: `roster.${event}`,
    subject: { type: "roster", id: act.id },
    values: { act: act.stageName, ...values },
  });
