import { eq } from "drizzle-orm";
import { openThread } from "../chat/threads.js";
import { eventOf } from "../cities/places.js";
import { requireNoSlot, requireRoom } from "../gigs/slots.js";
import { lockOwnGig } from "../gigs/state.js";
import { notify } from "../notifications/notify.js";
import { newId } from "../platform/columns.js";
import { transact } from "../platform/context.js";
import { conflict, found, invalidField } from "../platform/errors.js";
import { firstRow, insertInto } from "../platform/statements.js";
import { talents } from "../talent/tables.js";
import { offerNotice } from "./notices.js";
import { offers } from "./tables.js";
import { scheduleOfferTimer } from "./timers.js";

async function lockGigWithRoom(ctx, { gigId, talentId, currency }) {
  const gig = await lockOwnGig(ctx, gigId);
  requireRoom(gig);
  if (gig.endAt <= ctx.clock.now()) throw conflict("gig_over");
  if (currency !== gig.currency)
    throw invalidField("currency", "gigCurrency", { currency: gig.currency });
  await requireNoSlot(ctx, gig, talentId);
  return gig;
}

const lockedAct = firstRow(({ db }, { talentId }) =>
  db
    .select({ stageName: talents.stageName, published: talents.published })
    .from(talents)
    .where(eq(talents.id, talentId))
    .for("share"),
);

const insertOffer = insertInto(offers);

async function lockPublishedAct(ctx, talentId) {
  const act = await lockedAct(ctx, { talentId });
  if (!found(act).published) throw conflict("takes_no_offers");
  return act;
}

export function sendOffer(ctx, input) {
  const [eventDate, expiresAt] = [new Date(input.eventDate), new Date(input.expiresAt)];
  if (eventDate <= ctx.clock.now()) throw invalidField("eventDate", "inThePast");
  if (expiresAt <= ctx.clock.now()) throw invalidField("expiresAt", "inThePast");

  return transact(ctx, async (ctx) => {
    const gig = input.gigId && (await lockGigWithRoom(ctx, input));
    const { stageName } = await lockPublishedAct(ctx, input.talentId);
    const id = newId();
    const about = {
      organizerId: ctx.user.id,
      talentId: input.talentId,
      title: input.title || gig?.title || input.venueName,
    };
    const gigPosition = gig?.cityId === input.cityId && { lat: gig.lat, lng: gig.lng };
    const offer = await insertOffer(ctx, {
      id,
      ...input,
      ...about,
      ...eventOf(eventDate, { ...input, ...gigPosition }),
      eventDate,
      expiresAt,
      threadId: await openThread(ctx, { ...about, subject: { type: "offer", id } }),
      createdAt: ctx.clock.now(),
    });
    await scheduleOfferTimer(ctx, offer);
    await notify(ctx, offerNotice({ ...offer, stageName }, "sent"));
    return id;
  });
}
