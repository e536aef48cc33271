import { DEFAULT_TERMS } from "@talent-booking/domain/contracts";
import { eq } from "drizzle-orm";
import { firstRow } from "../platform/statements.js";
import { savedTerms } from "./tables.js";

const findSaved = firstRow(({ db }, { organizerId }) =>
  db.select().from(savedTerms).where(eq(savedTerms.organizerId, organizerId)),
);

/** The terms that an organizer's next contract starts from. */
export async function getSavedTerms(ctx, organizerId) {
  const saved = await findSaved(ctx, { organizerId });
  return saved?.terms ?? DEFAULT_TERMS;
}

export async function saveTerms(ctx, terms) {
  await ctx.db
    .insert(savedTerms)
    .values({ organizerId: ctx.user.id, terms })
    .onConflictDoUpdate({ target: savedTerms.organizerId, set: { terms } });
  return terms;
}
