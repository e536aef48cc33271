import { and, eq } from "drizzle-orm";
import { announce } from "../notifications/notify.js";
import { conflict } from "../platform/errors.js";
import { statement } from "../platform/statements.js";
import { getProfile } from "../talent/queries.js";
import { favourites } from "./tables.js";

const MAX_FAVOURITES = 1000;

const favouriteIds = statement(({ db, user }) =>
  db.select({ id: favourites.talentId }).from(favourites).where(eq(favourites.userId, user.id)),
);

export const listFavourites = async (ctx) => ({ items: await favouriteIds(ctx), nextCursor: null });

export async function addFavourite(ctx, talentId) {
  await getProfile(ctx, talentId);
  const count = await ctx.db.$count(favourites, eq(favourites.userId, ctx.user.id));
  if (count >= MAX_FAVOURITES) throw conflict("too_many_favourites", { max: MAX_FAVOURITES });
  await ctx.db.insert(favourites).values({ userId: ctx.user.id, talentId }).onConflictDoNothing();
  await announce(ctx);
}

export async function removeFavourite(ctx, talentId) {
  await ctx.db
    .delete(favourites)
    .where(and(eq(favourites.userId, ctx.user.id), eq(favourites.talentId, talentId)));
  await announce(ctx);
}
