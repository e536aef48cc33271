import { toBasisPoints } from "@talent-booking/domain/money";
import { announce } from "../notifications/notify.js";
import { transact } from "../platform/context.js";
import { conflict } from "../platform/errors.js";
import { lockLink, tellOwner, tellRepresentative, updateLink } from "./links.js";

/** A higher rate waits for the act's owner, if it has one. Naming the present rate takes that request back. */
export function setCommission(ctx, talentId, { commissionPct }) {
  return transact(ctx, async (ctx) => {
    const { act, link } = await lockLink(ctx, talentId);
    const commissionBp = toBasisPoints(commissionPct);
    const needsApproval = act.ownerUserId && commissionBp > link.commissionBp;
    const isNews = ![link.commissionBp, link.proposedBp].includes(commissionBp);
    await updateLink(
      ctx,
      link,
      needsApproval ? { proposedBp: commissionBp } : { commissionBp, proposedBp: null },
    );
    if (!isNews) return announce(ctx, { talentId });
    await tellOwner(ctx, act, needsApproval ? "rate_proposed" : "rate_changed", { commissionPct });
  });
}

/** The owner answers for the very rate that they were shown. */
export function answerProposedRate(ctx, { commissionPct, approve }) {
  return transact(ctx, async (ctx) => {
    const { act, link } = await lockLink(ctx);
    if (link.proposedBp !== toBasisPoints(commissionPct)) throw conflict("rate_changed");
    await updateLink(ctx, link, {
      proposedBp: null,
      ...(approve && { commissionBp: link.proposedBp }),
    });
    await tellRepresentative(ctx, act, link, approve ? "rate_approved" : "rate_rejected", {
      commissionPct,
    });
  });
}
