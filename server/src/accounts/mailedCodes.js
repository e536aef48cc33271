import { createHmac, randomInt } from "node:crypto";
import { MINUTE } from "@talent-booking/domain/time";
import { and, eq, gt, lt, sql } from "drizzle-orm";
import { transact } from "../platform/context.js";
import { conflict, invalidField } from "../platform/errors.js";
import { translatorFor } from "../platform/i18n.js";
import { schedule } from "../platform/jobs.js";
import { sendMail } from "../platform/mail.js";
import { throttle } from "../platform/rateLimits.js";
import { mailedCodes, users } from "./tables.js";

const DIGITS = 8;
const VALID_MINUTES = 30;
const MAX_GUESSES = 5;
const CODES_PER_ADDRESS = { name: "mailed-code", max: 5, seconds: 3600 };

const hashOf = (ctx, code) => createHmac("sha256", ctx.secret).update(code).digest("base64url");

const liveCode = (ctx, userId, purpose) =>
  and(
    eq(mailedCodes.userId, userId),
    eq(mailedCodes.purpose, purpose),
    gt(mailedCodes.expiresAt, ctx.clock.now()),
  );

/** Refuses when mail is off, or when this address has been sent too many codes. */
export async function requireMailTo(ctx, email) {
  if (!ctx.settings.smtpUrl) throw conflict("mail_off");
  await throttle(ctx, CODES_PER_ADDRESS, email);
}

/** Replaces the user's code for `purpose`, "verify" or "reset". A job mails it. */
export function orderCode(ctx, userId, purpose) {
  const expiresAt = new Date(+ctx.clock.now() + VALID_MINUTES * MINUTE);
  const blank = { codeHash: null, guesses: 0, expiresAt };
  return transact(ctx, async (ctx) => {
    await ctx.db
      .insert(mailedCodes)
      .values({ userId, purpose, ...blank })
      .onConflictDoUpdate({ target: [mailedCodes.userId, mailedCodes.purpose], set: blank });
    await schedule(ctx, { kind: `accounts.mail-${purpose}-code`, subjectId: userId });
  });
}

/** The code is drawn as it is sent, so that only its hash is ever stored. */
export async function mailCode(ctx, userId, purpose) {
  const code = String(randomInt(10 ** DIGITS)).padStart(DIGITS, "0");
  const [recipient] = await ctx.db
    .update(mailedCodes)
    .set({ codeHash: hashOf(ctx, code) })
    .from(users)
    .where(and(liveCode(ctx, userId, purpose), eq(users.id, mailedCodes.userId)))
    .returning({ email: users.email, language: users.language });
  if (!recipient) return;
  const t = translatorFor(recipient.language);
  await sendMail(ctx, {
    to: recipient.email,
    subject: t(`accountMail:${purpose}.subject`),
    text: t(`accountMail:${purpose}.text`, { code, minutes: VALID_MINUTES }),
  });
}

export const wrongCode = () => invalidField("code", "wrongCode");

/** Uses up a right code and runs `work` with it. Call it outside transactions: a wrong guess must count. */
export async function redeemCode(ctx, { userId, purpose, code }, work) {
  const codeHash = hashOf(ctx, code.replace(/[\s-]/g, ""));
  const counted = await ctx.db
    .update(mailedCodes)
    .set({ guesses: sql`${mailedCodes.guesses} + 1` })
    .where(and(liveCode(ctx, userId, purpose), lt(mailedCodes.guesses, MAX_GUESSES)))
    .returning();
  if (counted.length === 0) throw wrongCode();
  return transact(ctx, async (ctx) => {
    const used = await ctx.db
      .delete(mailedCodes)
      .where(and(liveCode(ctx, userId, purpose), eq(mailedCodes.codeHash, codeHash)))
      .returning();
    if (used.length === 0) throw wrongCode();
    return work(ctx);
  });
}
