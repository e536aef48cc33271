import { and, eq, isNull } from "drizzle-orm";
import { placeOf } from "../cities/places.js";
import { transact } from "../platform/context.js";
import { conflict } from "../platform/errors.js";
import { createAct } from "../talent/commands.js";
import { users } from "./tables.js";

/** Gives a new user their role, which is chosen once. */
export async function takeRole(ctx, { role, agencyName, organizationName, cityId }) {
  const updated = await ctx.db
    .update(users)
    .set({ role, agencyName, organizationName, ...(cityId && placeOf(cityId)) })
    .where(and(eq(users.id, ctx.user.id), isNull(users.role)))
    .returning({ id: users.id });
  if (updated.length === 0) throw conflict("already_onboarded");
}

export function completeOnboarding(ctx, answers) {
  return transact(ctx, async (ctx) => {
    await takeRole(ctx, answers);
    if (answers.role === "talent") await createAct(ctx, answers, ctx.user.id);
  });
}

export async function changeAccount(ctx, { agencyName, organizationName, ...changes }) {
  const { id, role } = ctx.user;
  await ctx.db
    .update(users)
    .set({
      id,
      ...changes,
      ...(role === "representative" && { agencyName }),
      ...(role === "organizer" && { organizationName }),
    })
    .where(eq(users.id, id));
}
