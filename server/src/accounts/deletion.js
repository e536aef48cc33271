import { DAY } from "@talent-booking/domain/time";
import { and, eq, isNull, or } from "drizzle-orm";
import { transact } from "../platform/context.js";
import { conflict } from "../platform/errors.js";
import { loadFromFeatures } from "../platform/features.js";
import { translatorFor } from "../platform/i18n.js";
import { schedule } from "../platform/jobs.js";
import { idempotencyKeys } from "../platform/tables.js";
import { mayActFor } from "../talent/authority.js";
import { talents } from "../talent/tables.js";
import { endAllSessions } from "./sessions.js";
import { identities, mailedCodes, users } from "./tables.js";

// Long enough for whatever was under way to finish, and far inside the promised 30 days.
const ERASE_AFTER = DAY;

let features;

/**
 * A feature that holds users' data has a `leaving.js` with any of three steps, each given
 * `(ctx, { userId, role, talentIds })`: `obstacle` names what forbids leaving, `close` ends what
 * is still open, and `erase` later removes the personal details.
 */
async function runStep(ctx, step, leaver) {
  const results = [];
  for (const [, feature] of await (features ??= loadFromFeatures("leaving.js"))) {
    results.push(await feature[step]?.(ctx, leaver));
  }
  return results;
}

/** The user with the acts that go when they do: their own, or those they manage that have no owner. */
async function leaverOf(ctx) {
  const { id: userId, role } = ctx.user;
  const acts = await ctx.db
    .select({ id: talents.id })
    .from(talents)
    .where(
      and(
        mayActFor(ctx.user, talents.id),
        or(isNull(talents.ownerUserId), eq(talents.ownerUserId, userId)),
      ),
    );
  return { userId, role, talentIds: acts.map(({ id }) => id) };
}

const obstaclesTo = async (ctx, leaver) => (await runStep(ctx, "obstacle", leaver)).filter(Boolean);

export async function listDeletionObstacles(ctx) {
  const codes = await obstaclesTo(ctx, await leaverOf(ctx));
  return codes.map((code) => ({ code, message: ctx.t(`errors:${code}`) }));
}

async function requireNoObstacle(ctx, leaver) {
  const [code] = await obstaclesTo(ctx, leaver);
  if (code) throw conflict(code);
}

export function deleteAccount(ctx) {
  return transact(ctx, async (ctx) => {
    const leaver = await leaverOf(ctx);
    const { userId } = leaver;
    await requireNoObstacle(ctx, leaver);
    await runStep(ctx, "close", leaver);
    // A payment may have gone through while the rest was being closed.
    await requireNoObstacle(ctx, leaver);

    const [user] = await ctx.db
      .update(users)
      .set({
        deletionRequestedAt: ctx.clock.now(),
        departingActIds: leaver.talentIds,
        // Frees the address at once. This is no address, so nobody can have registered it.
        email: `deleted:${userId}`,
        passwordHash: null,
      })
      .where(and(eq(users.id, userId), isNull(users.deletionRequestedAt)))
      .returning();
    if (!user) throw conflict("already_deleted");
    await ctx.db.delete(identities).where(eq(identities.userId, userId));
    await ctx.db.delete(mailedCodes).where(eq(mailedCodes.userId, userId));
    await endAllSessions(ctx, userId);
    const runAt = new Date(+ctx.clock.now() + ERASE_AFTER);
    await schedule(ctx, { kind: "accounts.erase", subjectId: userId, runAt });
    return { ...ctx.user, deletionRequestedAt: user.deletionRequestedAt };
  });
}

/** The rows of the user and their acts stay, nameless, because kept records point at them. */
export function eraseAccount(ctx, userId) {
  return transact(ctx, async (ctx) => {
    const [user] = await ctx.db.select().from(users).where(eq(users.id, userId));
    const t = translatorFor(user.language);
    const leaver = { userId, role: user.role, talentIds: user.departingActIds };
    await runStep({ ...ctx, t }, "erase", leaver);
    await ctx.db.delete(idempotencyKeys).where(eq(idempotencyKeys.userId, userId));
    await ctx.db
      .update(users)
      .set({
        displayName: t("erased:user"),
        agencyName: null,
        organizationName: null,
        cityId: null,
        city: null,
        lat: null,
        lng: null,
      })
      .where(eq(users.id, userId));
  });
}
