import { and, desc, eq } from "drizzle-orm";
import { conflict, found } from "../platform/errors.js";
import { statement } from "../platform/statements.js";
import { tokenize } from "./gateways.js";
import { cards } from "./tables.js";

const MAX_CARDS = 100;

/** A card saved with another gateway, such as a test card, pays for nothing here. */
const usableCards = (ctx) =>
  and(eq(cards.userId, ctx.user.id), eq(cards.gateway, ctx.gateway.name));

export const listCards = statement((ctx) =>
  ctx.db.select().from(cards).where(usableCards(ctx)).orderBy(desc(cards.id)),
);

export async function saveCard(ctx, { number }) {
  const saved = await tokenize(ctx, "saveCard", "number", number);
  const mine = await listCards(ctx);
  const same = mine.find(({ token }) => token === saved.token);
  if (same) return same;
  if (mine.length >= MAX_CARDS) throw conflict("too_many_cards");
  const [card] = await ctx.db
    .insert(cards)
    .values({ ...saved, userId: ctx.user.id })
    .returning();
  return card;
}

export async function removeCard(ctx, id) {
  const [card] = await ctx.db
    .delete(cards)
    .where(and(eq(cards.id, id), usableCards(ctx)))
    .returning();
  return found(card);
}
