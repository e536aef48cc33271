import { addDays, DAY, MINUTE } from "@talent-booking/domain/time";
import { uploadPhoto } from "../../server/src/demo/photos.js";
import { drawPicture } from "../../server/src/demo/pictures.js";
import { represent } from "../../server/src/demo/representation.js";
import { TEST_NUMBERS } from "../../server/test/support/marketplace.js";

const MANAGED_ACTS = 6;

/** People who have just signed up. */
export async function emptyWorld(market) {
  const talent = await market.talent({ account: null });
  return {
    talent,
    representative: await market.representative({ account: null }),
    organizer: await market.organizer({ card: null }),
    ids: { act: talent.talentId },
  };
}

async function fullProfile(owner, { note, fee }) {
  const picture = await drawPicture("stage", ["#1C2B22", "#3F7D58", "#F6D58E"], ["guitar"]);
  return {
    published: true,
    bio: note,
    riderNotes: note,
    genres: ["Soul", "Progressive bluegrass", "Funk"],
    feeMin: fee - 20_000,
    feeMax: fee + 20_000,
    setLengthMin: 90,
    media: [
      { type: "photo", url: await uploadPhoto(owner, picture), caption: note },
      { type: "audio", url: "https://example.com/listen", caption: note },
    ],
  };
}

async function assemblePeople(market, names) {
  const { person: displayName, city } = names;
  const organizer = await market.organizer({
    displayName,
    city,
    organizationName: names.organizer,
  });
  const representative = await market.representative({ displayName, agencyName: names.agency });
  const talent = await market.talent({ displayName, city, stageName: names.act });
  await talent.patch(`/talent/${talent.talentId}`, await fullProfile(talent, names));
  const agent = await represent(representative, talent, 12.5);
  const managed = [];
  for (let number = 1; number <= MANAGED_ACTS; number++) {
    const act = { city, stageName: `${names.act} ${number}`, profile: { published: true } };
    const account = number === 1 ? TEST_NUMBERS.failingAccount : undefined;
    managed.push(await market.managedAct(representative, { ...act, account }));
  }
  const unsigned = await market.talent({ displayName, city, stageName: names.act });
  return { organizer, representative, talent, agent, managed, unsigned };
}

async function bookEveryStage(market, { organizer, agent, managed }, event, names) {
  const book = (inDays, deal) =>
    market.book({
      organizer,
      act: agent,
      amount: names.fee,
      gigFields: { ...event, inDays },
      ...deal,
    });
  const command = (booking, action, body) =>
    organizer.post(`/bookings/${booking.id}/${action}`, body);

  const today = market.clock.now();
  market.clock.advance(-10 * DAY);
  const [paidOut, unpaid] = [await book(2), await book(2, { act: managed[0] })];
  const [disputed, started] = [await book(8), await book(9)];
  await market.goTo(disputed.endAt);
  await command(disputed, "dispute", { reason: names.note });
  await market.goTo(today);

  const cancelled = await book(12);
  const { refund } = await organizer.get(`/bookings/${cancelled.id}/cancellation-quote`);
  await command(cancelled, "cancel", { refund, reason: names.note });
  const terms = { depositPct: 25, setTimes: names.note, clauses: [names.note] };
  return {
    paidOut,
    unpaid,
    started,
    disputed,
    cancelled,
    draft: await book(20, { to: "draft" }),
    signing: await book(21, { to: "awaiting_signatures", terms }),
    paying: await book(22, { to: "awaiting_payment", terms }),
    confirmed: await book(5),
  };
}

async function postGigs(market, { organizer, agent, managed, talent }, event, { fee, note }) {
  const post = (inDays, fields) =>
    market.postGig(organizer, {
      ...event,
      inDays,
      budgetMin: fee - 30_000,
      budgetMax: fee,
      description: note,
      requirements: note,
      ...fields,
    });
  const [gig, openGig, closedGig] = [await post(5, { slots: 4 }), await post(31), await post(32)];
  await market.book({ organizer, act: managed[1], gig, amount: fee, to: "draft" });
  await market.bid(managed[2], gig, fee + 5000, note);
  const bid = await market.bid(agent, gig, fee, note);
  await organizer.put(`/bids/${bid.id}/shortlist`, { shortlisted: true });
  await organizer.post(`/gigs/${closedGig.id}/close`);
  for (const person of [talent, agent]) await person.put(`/gigs/${gig.id}/mark`, { mark: "saved" });
  return { gig, openGig, closedGig };
}

async function sendOffers(market, { organizer, agent }, event, { fee, note }) {
  const send = (inDays) =>
    market.sendOffer(organizer, agent, { ...event, inDays, amount: fee, details: note });
  const [offer, countered, declined] = [await send(5), await send(41), await send(42)];
  await agent.post(`/offers/${countered.id}/counter`, { amount: fee + 50_000, note });
  await agent.post(`/offers/${declined.id}/decline`, { reason: note });
  return { offer, countered, declined };
}

async function chatAbout(market, { threadId }, speakers, text) {
  for (const speaker of speakers) {
    const socket = await market.connect(speaker);
    await socket.emitWithAck("message:send", { threadId, text, clientTempId: speaker.id });
    socket.close();
  }
}

/** An organizer, an act and its agency, with a record in every state. `ids` fill the stops' paths. */
export async function fullWorld(market, names) {
  // Built a little in the past, so that no delayed notice drops in on the walk.
  market.clock.advance(-5 * MINUTE);
  const people = await assemblePeople(market, names);
  const { organizer, representative, talent, managed } = people;
  const event = { title: names.event, venueName: names.venue, city: names.city };
  const records = {
    ...(await bookEveryStage(market, people, event, names)),
    ...(await postGigs(market, people, event, names)),
    ...(await sendOffers(market, people, event, names)),
  };
  await chatAbout(market, records.confirmed, [organizer, representative, talent], names.note);
  for (const [role, person] of Object.entries({ organizer, representative, talent })) {
    records[`${role}Question`] = await person.post("/support/conversations", { text: names.note });
  }
  const firstDay = addDays(records.confirmed.firstDay, 2);
  const blocked = { firstDay, lastDay: addDays(firstDay, 2), blocked: true };
  await talent.put(`/talent/${talent.talentId}/availability`, blocked);
  await representative.patch(`/roster/${talent.talentId}`, { commissionPct: 17.5 });
  const invitation = { commissionPct: 15, label: names.act };
  await market.goTo(Date.now());

  const ids = {
    ...Object.fromEntries(Object.entries(records).map(([name, { id }]) => [name, id])),
    thread: records.confirmed.threadId,
    act: talent.talentId,
    managedAct: managed[0].talentId,
    invitation: (await representative.post("/roster/invites", invitation)).inviteCode,
    claim: (await representative.post(`/roster/${managed[0].talentId}/claim-code`)).claimCode,
  };
  return { ...people, ids };
}
