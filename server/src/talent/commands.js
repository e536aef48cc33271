import { hasOrderedFees } from "@talent-booking/domain/schemas/talent";
import { eq } from "drizzle-orm";
import { users } from "../accounts/tables.js";
import { placeOf, requireCity } from "../cities/places.js";
import { announce } from "../notifications/notify.js";
import { transact } from "../platform/context.js";
import { invalidField } from "../platform/errors.js";
import { recordChange } from "../roster/activity.js";
import { requireAct } from "./authority.js";
import { arrangeGallery } from "./gallery.js";
import { talents } from "./tables.js";

const distinct = (list) => list && [...new Set(list)];

/** A new, unpublished act. A managed act has no owner. */
export async function createAct(
  ctx,
  { stageName, categories, cityId, travelRadiusKm, feeMin, feeMax, currency },
  ownerUserId = null,
) {
  const [act] = await ctx.db
    .insert(talents)
    .values({
      ownerUserId,
      stageName,
      categories: distinct(categories),
      travelRadiusKm,
      feeMin,
      feeMax,
      currency: currency ?? requireCity(cityId).currency,
      ...placeOf(cityId),
      createdAt: ctx.clock.now(),
    })
    .returning();
  return act;
}

export function changeProfile(ctx, talentId, { cityId, media, ...changes }) {
  return transact(ctx, async (ctx) => {
    await requireAct(ctx, talentId);
    const place = cityId && placeOf(cityId);
    const [act] = await ctx.db
      .update(talents)
      .set({
        id: talentId,
        ...changes,
        categories: distinct(changes.categories),
        genres: distinct(changes.genres),
        ...place,
        ...(media && (await arrangeGallery(ctx, talentId, media))),
      })
      .where(eq(talents.id, talentId))
      .returning();
    if (!hasOrderedFees(act)) throw invalidField("feeMax", "belowMinimum");
    if (place && act.ownerUserId)
      await ctx.db.update(users).set(place).where(eq(users.id, act.ownerUserId));
    await recordChange(ctx, talentId, "profile");
    await announce(ctx, { talentId });
  });
}
