import { DAY } from "@talent-booking/domain/time";
import { and, eq, gt, inArray } from "drizzle-orm";
import { afterCommit } from "../platform/context.js";
import { Refusal } from "../platform/errors.js";
import { roomOf } from "../platform/realtime.js";
import { sessions } from "./tables.js";
import { findActiveUser, presentUser } from "./users.js";

const IDLE_DAYS = 90;

const idleLimit = (ctx) => new Date(+ctx.clock.now() + IDLE_DAYS * DAY);

async function credentialsFor(ctx, session) {
  const user = session && (await findActiveUser(ctx, session.userId));
  if (!user) throw new Refusal(401, "not_signed_in");
  return {
    token: ctx.tokens.issueAccess(user.id),
    refreshToken: ctx.tokens.issue("refresh", { sid: session.id, generation: session.generation }),
    user: presentUser(user),
  };
}

export async function startSession(ctx, userId) {
  const [session] = await ctx.db
    .insert(sessions)
    .values({ userId, expiresAt: idleLimit(ctx) })
    .returning();
  return credentialsFor(ctx, session);
}

/** Rotates the refresh token. Until its successor is used it can be repeated, in case the answer was lost. */
export async function renewSession(ctx, refreshToken) {
  const claims = ctx.tokens.read("refresh", refreshToken);
  if (!claims) throw new Refusal(401, "not_signed_in");
  const next = claims.generation + 1;
  const [session] = await ctx.db
    .update(sessions)
    .set({ generation: next, expiresAt: idleLimit(ctx) })
    .where(
      and(
        eq(sessions.id, claims.sid),
        inArray(sessions.generation, [claims.generation, next]),
        gt(sessions.expiresAt, ctx.clock.now()),
      ),
    )
    .returning();
  return credentialsFor(ctx, session);
}

export async function endSession(ctx, refreshToken) {
  const claims = ctx.tokens.read("refresh", refreshToken);
  if (claims) await ctx.db.delete(sessions).where(eq(sessions.id, claims.sid));
}

export async function endAllSessions(ctx, userId) {
  await ctx.db.delete(sessions).where(eq(sessions.userId, userId));
  afterCommit(ctx, () => ctx.sockets.in(roomOf(userId)).disconnectSockets(true));
}
