import { actActivity } from "./tables.js";

/** Keeps those of a command's notices that tell an act what its representative did for it. */
export async function recordActivity(ctx, notices) {
  if (ctx.user?.role !== "representative") return;
  const rows = notices
    .filter(({ to }) => to.talentId)
    .map(({ to, kind, subject, values = {} }) => ({
      talentId: to.talentId,
      actorUserId: ctx.user.id,
      kind,
      subject,
      values,
      createdAt: ctx.clock.now(),
    }));
  if (rows.length > 0) await ctx.db.insert(actActivity).values(rows);
}

/** For a change that notifies nobody. `part` is "profile", "availability" or "account". */
export const recordChange = (ctx, talentId, part) =>
  recordActivity(ctx, [
    {
      to: { talentId },
      kind: `roster.${part}_changed`,
      subject: { type: part === "account" ? "payments" : "act", id: talentId },
    },
  ]);
