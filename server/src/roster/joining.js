import { toBasisPoints, toPercent } from "@talent-booking/domain/money";
import { eq } from "drizzle-orm";
import { takeRole } from "../accounts/onboarding.js";
import { users } from "../accounts/tables.js";
import { presentUser } from "../accounts/users.js";
import { holdAccountForApproval } from "../payments/accounts.js";
import { transact } from "../platform/context.js";
import { conflict, Refusal } from "../platform/errors.js";
import { limitFailures } from "../platform/rateLimits.js";
import { lockAct } from "../talent/authority.js";
import { actSummary } from "../talent/queries.js";
import { talents } from "../talent/tables.js";
import { hasLiveCode, NO_CODE } from "./codes.js";
import { findActiveLink, tellRepresentative, updateLink } from "./links.js";
import { rosterLinks } from "./tables.js";

const WRONG_CODES = { name: "roster code", max: 20, seconds: 900 };

function usable(link) {
  if (!link) throw new Refusal(404, "code_not_valid");
  return link;
}

const lookUpCode = (ctx, typed) =>
  limitFailures(ctx, WRONG_CODES, ctx.user.id, async () => {
    const [row] = await ctx.db
      .select({ link: rosterLinks, agency: users, talent: actSummary, currency: talents.currency })
      .from(rosterLinks)
      .innerJoin(users, eq(users.id, rosterLinks.repUserId))
      .leftJoin(talents, eq(talents.id, rosterLinks.talentId))
      .where(hasLiveCode(ctx, typed));
    return usable(row);
  });

const isClaim = (link) => link.status === "active";

/** The code of the error that stops this user from accepting, if any. */
async function obstacleFor(ctx, link) {
  const { role, talentId } = ctx.user;
  if (role && role !== "talent") return "code_for_talent";
  if (isClaim(link)) return role && "already_has_act";
  if (!role) return "profile_first";
  return (await findActiveLink(ctx, talentId)) && "already_represented";
}

/** What a code's holder is asked to agree to. */
export async function previewCode(ctx, typed) {
  const { link, agency, talent, currency } = await lookUpCode(ctx, typed);
  const obstacle = await obstacleFor(ctx, link);
  return {
    kind: isClaim(link) ? "claim" : "invitation",
    code: link.code,
    expiresAt: link.codeExpiresAt,
    commissionPct: toPercent(link.commissionBp),
    agencyName: agency.agencyName,
    representativeName: agency.displayName,
    talent,
    currency: currency ?? presentUser(ctx.user).currency ?? "USD",
    obstacle: obstacle ? { code: obstacle, message: ctx.t(`errors:${obstacle}`) } : null,
  };
}

async function takeOver(ctx, talentId) {
  const [act] = await ctx.db
    .update(talents)
    .set({ ownerUserId: ctx.user.id })
    .where(eq(talents.id, talentId))
    .returning();
  await takeRole(ctx, { role: "talent", cityId: act.cityId });
  await holdAccountForApproval(ctx, talentId);
  return act;
}

/** Joins a roster by invitation, or claims a managed act. Call it outside transactions. */
export async function acceptCode(ctx, typed, { commissionPct }) {
  const seen = await lookUpCode(ctx, typed);
  const talentId = seen.link.talentId ?? ctx.user.talentId;
  return transact(ctx, async (ctx) => {
    if (talentId) await lockAct(ctx, talentId);
    const [link] = await ctx.db
      .select()
      .from(rosterLinks)
      .where(hasLiveCode(ctx, typed))
      .for("no key update");
    const obstacle = await obstacleFor(ctx, usable(link));
    if (obstacle === "code_for_talent") throw new Refusal(403, obstacle);
    if (obstacle) throw conflict(obstacle);
    if (commissionPct !== undefined && toBasisPoints(commissionPct) !== link.commissionBp)
      throw conflict("rate_changed");

    const act = isClaim(link)
      ? await takeOver(ctx, talentId)
      : { id: talentId, stageName: ctx.user.stageName };
    await tellRepresentative(ctx, act, link, isClaim(link) ? "claimed" : "joined");
    return updateLink(ctx, link, {
      ...NO_CODE,
      status: "active",
      talentId,
      ...(!isClaim(link) && { createdAt: ctx.clock.now() }),
    });
  });
}
