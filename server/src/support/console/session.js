import { HOUR } from "@talent-booking/domain/time";
import { and, eq, gt } from "drizzle-orm";
import { checkPassword } from "../../accounts/passwords.js";
import { sessions } from "../../accounts/tables.js";
import { findActiveUser } from "../../accounts/users.js";
import { Refusal } from "../../platform/errors.js";
import { isStaff } from "../queries.js";

const COOKIE = "support_session";
const COOKIE_OPTIONS = { path: "/support", httpOnly: true, sameSite: "strict", secure: "auto" };
const SHIFT_HOURS = 12;

export async function signInStaff(ctx, reply, login) {
  const user = await findActiveUser(ctx, await checkPassword(ctx, login));
  if (!isStaff(user)) throw new Refusal(401, "wrong_credentials");
  const expiresAt = new Date(+ctx.clock.now() + SHIFT_HOURS * HOUR);
  const [session] = await ctx.db
    .insert(sessions)
    .values({ userId: user.id, expiresAt })
    .returning();
  reply.setCookie(COOKIE, ctx.tokens.issue("console", { sid: session.id }), COOKIE_OPTIONS);
}

export async function signOutStaff(ctx, reply, sessionId) {
  await ctx.db.delete(sessions).where(eq(sessions.id, sessionId));
  reply.clearCookie(COOKIE, COOKIE_OPTIONS);
}

/** The staff member behind a request's cookie, with the token that their forms must carry. */
export async function findStaffSession(ctx, cookies) {
  const claims = ctx.tokens.read("console", cookies[COOKIE]);
  if (!claims) return undefined;
  const [session] = await ctx.db
    .select()
    .from(sessions)
    .where(and(eq(sessions.id, claims.sid), gt(sessions.expiresAt, ctx.clock.now())));
  const user = session && (await findActiveUser(ctx, session.userId));
  return (
    user && {
      id: session.id,
      user,
      formToken: ctx.tokens.issue("console-form", { sid: session.id }),
    }
  );
}

export function requireOwnForm({ ctx, staffSession, body }) {
  const claims = ctx.tokens.read("console-form", body?.formToken);
  if (claims?.sid !== staffSession.id) throw new Refusal(403, "not_allowed");
}
