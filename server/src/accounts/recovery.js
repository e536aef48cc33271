import { eq } from "drizzle-orm";
import { orderCode, redeemCode, requireMailTo, wrongCode } from "./mailedCodes.js";
import { hashPassword } from "./passwords.js";
import { endAllSessions } from "./sessions.js";
import { identities, users } from "./tables.js";
import { findUserByEmail } from "./users.js";

export async function requestVerification(ctx) {
  await requireMailTo(ctx, ctx.user.email);
  await orderCode(ctx, ctx.user.id, "verify");
}

export const verifyAddress = (ctx, code) =>
  redeemCode(ctx, { userId: ctx.user.id, purpose: "verify", code }, (ctx) =>
    ctx.db.update(users).set({ emailVerified: true }).where(eq(users.id, ctx.user.id)),
  );

/** Answers the same whether or not the address has an account. */
export async function requestPasswordReset(ctx, email) {
  await requireMailTo(ctx, email);
  const user = await findUserByEmail(ctx, email);
  if (user) await orderCode(ctx, user.id, "reset");
}

/** Sets the password, signs every device out, and gives the user's id. */
export async function resetPassword(ctx, { email, code, password }) {
  const user = await findUserByEmail(ctx, email);
  if (!user) throw wrongCode();
  await redeemCode(ctx, { userId: user.id, purpose: "reset", code }, async (ctx) => {
    await ctx.db
      .update(users)
      .set({ passwordHash: await hashPassword(password), emailVerified: true })
      .where(eq(users.id, user.id));
    // Whoever opened the account never proved the address, so they may have been someone else.
    if (!user.emailVerified) await ctx.db.delete(identities).where(eq(identities.userId, user.id));
    await endAllSessions(ctx, user.id);
  });
  return user.id;
}
