import { randomInt } from "node:crypto";
import { toBasisPoints } from "@talent-booking/domain/money";
import {
  CODE_ALPHABET,
  CODE_DAYS,
  CODE_LENGTH,
  readCode,
} from "@talent-booking/domain/rosterCodes";
import { DAY } from "@talent-booking/domain/time";
import { and, eq, gt } from "drizzle-orm";
import { announce } from "../notifications/notify.js";
import { transact } from "../platform/context.js";
import { conflict, found } from "../platform/errors.js";
import { lockLink, updateLink } from "./links.js";
import { rosterLinks } from "./tables.js";

export const NO_CODE = { code: null, codeExpiresAt: null, label: "" };

function newCode(ctx) {
  const pick = () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)];
  return {
    code: readCode(Array.from({ length: CODE_LENGTH }, pick).join("")),
    codeExpiresAt: new Date(+ctx.clock.now() + CODE_DAYS * DAY),
  };
}

export const hasLiveCode = (ctx, typed) =>
  and(eq(rosterLinks.code, readCode(typed) ?? ""), gt(rosterLinks.codeExpiresAt, ctx.clock.now()));

export async function createInvitation(ctx, { commissionPct, label }) {
  const [link] = await ctx.db
    .insert(rosterLinks)
    .values({
      repUserId: ctx.user.id,
      commissionBp: toBasisPoints(commissionPct),
      status: "invited",
      label,
      ...newCode(ctx),
      createdAt: ctx.clock.now(),
    })
    .returning();
  await announce(ctx);
  return link;
}

/** Replaces any earlier code for this act. */
export function createClaimCode(ctx, talentId) {
  return transact(ctx, async (ctx) => {
    const { act, link } = await lockLink(ctx, talentId);
    if (act.ownerUserId) throw conflict("already_claimed");
    await announce(ctx);
    return updateLink(ctx, link, newCode(ctx));
  });
}

export function revokeCode(ctx, typed) {
  return transact(ctx, async (ctx) => {
    const [link] = await ctx.db
      .select()
      .from(rosterLinks)
      .where(and(hasLiveCode(ctx, typed), eq(rosterLinks.repUserId, ctx.user.id)))
      .for("no key update");
    const status = found(link).status === "invited" ? "removed" : link.status;
    await announce(ctx);
    return updateLink(ctx, link, { ...NO_CODE, status });
  });
}
