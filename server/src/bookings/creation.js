import { eq } from "drizzle-orm";
import { handThreadTo, openThread } from "../chat/threads.js";
import { takeSlot } from "../gigs/slots.js";
import { newId } from "../platform/columns.js";
import { firstRow, insertInto } from "../platform/statements.js";
import { talents } from "../talent/tables.js";
import { writeContract } from "./contractVersions.js";
import { scheduleBookingTimer } from "./milestones.js";
import { getSavedTerms } from "./savedTerms.js";
import { recordEvent, tellParties } from "./state.js";
import { bookings } from "./tables.js";

const insertBooking = insertInto(bookings);

const findAct = firstRow(({ db }, { talentId }) =>
  db
    .select({ stageName: talents.stageName, riderNotes: talents.riderNotes })
    .from(talents)
    .where(eq(talents.id, talentId)),
);

/**
 * Makes a draft booking inside the caller's transaction, and returns its id.
 * `origin` is "bid" or "offer". `event` has a `title`, a `startAt` and the event columns.
 * `gig`, if there is one, is locked, and gives up a slot. Without `threadId` a thread is opened.
 */
export async function createBooking(ctx, { id = newId(), origin, gig, event, threadId, ...deal }) {
  const { organizerId, talentId, fee } = deal;
  const { title, startAt, endAt, timeZone, firstDay, lastDay, venueName, cityId, city, lat, lng } =
    event;
  if (gig) await takeSlot(ctx, gig, talentId);

  const subject = { type: "booking", id };
  if (threadId) await handThreadTo(ctx, threadId, subject);
  const act = await findAct(ctx, { talentId });
  const row = await insertBooking(ctx, {
    id,
    ...deal,
    title,
    performanceAt: startAt,
    endAt,
    timeZone,
    firstDay,
    lastDay,
    venueName,
    cityId,
    city,
    lat,
    lng,
    gigId: gig?.id,
    threadId: threadId ?? (await openThread(ctx, { organizerId, talentId, title, subject })),
    createdAt: ctx.clock.now(),
  });
  const booking = { ...row, stageName: act.stageName };

  await writeContract(ctx, booking, {
    ...(await getSavedTerms(ctx, organizerId)),
    fee,
    setTimes: "",
    rider: act.riderNotes,
  });
  await recordEvent(ctx, booking, { action: `accept-${origin}` });
  await scheduleBookingTimer(ctx, booking);
  await tellParties(ctx, booking, `${origin}s.accepted`);
  return id;
}
