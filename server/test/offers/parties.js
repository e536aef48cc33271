import { represent } from "../../src/demo/representation.js";

export const PUBLISHED = { profile: { published: true } };

/** An organizer and a published act. */
export const partiesIn = async (market) => ({
  organizer: await market.organizer(),
  act: await market.talent(PUBLISHED),
});

/** An organizer, and a published act with both an owner and a representative. */
export async function representedIn(market, commissionPct = 20) {
  const { organizer, act: owner } = await partiesIn(market);
  const agent = await represent(await market.representative(), owner, commissionPct);
  return { organizer, owner, agent };
}

export const answer = (person, offer, action, body) =>
  person.post(`/offers/${offer.id}/${action}`, body);

export const tryAnswer = (person, offer, action, body) =>
  person.attempt.post(`/offers/${offer.id}/${action}`, body);

export const read = (person, offer) => person.get(`/offers/${offer.id}`);

/** The notifications that a person has had about offers, oldest first. */
export async function noticesOf(person) {
  const { items } = await person.get("/notifications?limit=100");
  return items.filter(({ kind }) => kind.startsWith("offers.")).reverse();
}

export const kindsOf = async (person) =>
  (await noticesOf(person)).map(({ kind }) => kind.replace("offers.", ""));
