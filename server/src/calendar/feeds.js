import { randomBytes } from "node:crypto";
import { and, eq } from "drizzle-orm";
import { findActiveUser } from "../accounts/users.js";
import { announce } from "../notifications/notify.js";
import { contextFor, transact } from "../platform/context.js";
import { found } from "../platform/errors.js";
import { requireAct } from "../talent/authority.js";
import { talents } from "../talent/tables.js";
import { calendarFeeds } from "./tables.js";

const presentFeed = (feed) => ({ ...feed, url: `/api/calendar/feeds/${feed.token}/calendar.ics` });

const isMine = (ctx) => eq(calendarFeeds.userId, ctx.user.id);

export const listFeeds = async (ctx) =>
  (await ctx.db.select().from(calendarFeeds).where(isMine(ctx))).map(presentFeed);

/** A user has one feed for each act and one for the roster; asking again gives the same one. */
export function openFeed(ctx, talentId) {
  return transact(ctx, async (ctx) => {
    // Locked, so that a link that is ending cannot leave a feed behind.
    if (talentId) await requireAct(ctx, talentId, { lock: true });
    const [feed] = await ctx.db
      .insert(calendarFeeds)
      .values({
        userId: ctx.user.id,
        talentId,
        token: randomBytes(24).toString("base64url"),
        createdAt: ctx.clock.now(),
      })
      .onConflictDoUpdate({
        target: [calendarFeeds.userId, calendarFeeds.talentId],
        set: { talentId },
      })
      .returning();
    await announce(ctx);
    return presentFeed(feed);
  });
}

export async function revokeFeed(ctx, id) {
  const [feed] = await ctx.db
    .delete(calendarFeeds)
    .where(and(isMine(ctx), eq(calendarFeeds.id, id)))
    .returning();
  await announce(ctx);
  return presentFeed(found(feed));
}

/** A feed, and a context with no more rights than its maker has now. */
export async function resolveFeed(ctx, token) {
  const [feed] = await ctx.db
    .select({
      userId: calendarFeeds.userId,
      talentId: calendarFeeds.talentId,
      stageName: talents.stageName,
    })
    .from(calendarFeeds)
    .leftJoin(talents, eq(talents.id, calendarFeeds.talentId))
    .where(eq(calendarFeeds.token, token));
  const maker = found(await findActiveUser(ctx, found(feed).userId));
  return { feed, ctx: contextFor(ctx, maker) };
}
