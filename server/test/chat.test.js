import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { test } from "node:test";
import { DAY } from "@talent-booking/domain/time";
import { NOTIFY_AFTER_MS } from "../src/chat/reminders.js";
import { makeThreadReadOnly } from "../src/chat/threads.js";
import { cityNamed } from "../src/demo/people.js";
import { uploadPhoto } from "../src/demo/photos.js";
import { represent } from "../src/demo/representation.js";
import { emitTo } from "../src/platform/realtime.js";
import { assertHas, assertRefused } from "./support/assertions.js";
import { plainImage } from "./support/photos.js";
import { useMarketplace } from "./support/useMarketplace.js";

const market = await useMarketplace();

/** A person with an open socket, who records what it hears. */
async function online(person, threadId) {
  const socket = await market.connect(person);
  const heard = [];
  socket.on("message:new", ({ text }) => heard.push(text));
  const emit = (event, payload) => socket.emitWithAck(event, { threadId, ...payload });
  return {
    ...person,
    socket,
    emit,
    say: (text, more) => emit("message:send", { clientTempId: randomUUID(), text, ...more }),
    // On PostgreSQL an acknowledgement can overtake a broadcast, but a later broadcast cannot.
    async heard() {
      const marker = once(socket, "marker");
      emitTo(market.ctx, [person.id], "marker");
      await marker;
      return heard;
    },
    thread: () => person.get(`/threads/${threadId}`),
    messages: async () => (await person.get(`/threads/${threadId}/messages?limit=100`)).items,
  };
}

async function openChat(talent) {
  const parties = { organizer: await market.organizer(), act: talent ?? (await market.talent()) };
  const { id, threadId } = await market.book({ ...parties, to: "draft" });
  return {
    bookingId: id,
    threadId,
    organizer: await online(parties.organizer, threadId),
    act: await online(parties.act, threadId),
  };
}

const textsOf = (messages) => messages.map(({ text }) => text);

test("a message is acknowledged, delivered live and listed", async () => {
  const { organizer, act, threadId, bookingId } = await openChat();
  const delivery = once(act.socket, "message:new");
  const sent = await organizer.say(" <b>Load-in</b> at 5 ", { clientTempId: "first" });
  assertHas(sent, {
    threadId,
    senderId: organizer.id,
    senderName: "Lakeside Events",
    text: "<b>Load-in</b> at 5",
    imageUrl: null,
    readBy: [],
    clientTempId: "first",
  });
  assert.deepEqual(await delivery, [sent]);
  assert.deepEqual(await act.messages(), [sent]);
  assertHas((await act.get("/threads")).items[0], {
    id: threadId,
    subject: { type: "booking", id: bookingId },
    unreadCount: 1,
    lastMessage: { senderId: organizer.id, text: sent.text, imageUrl: null },
  });
});

test("A, B, C with B's acknowledgement lost arrive once each, in order", async () => {
  const { organizer, act, threadId } = await openChat();
  const send = (sender, text) => sender.say(text, { clientTempId: text });
  await send(act, "A");
  const original = await send(act, "B");
  const reconnected = await online(act, threadId);
  const [repeat] = await Promise.all([send(reconnected, "B"), send(reconnected, "C")]);
  assert.deepEqual(repeat, original);
  assert.deepEqual(await organizer.heard(), ["A", "B", "C"]);

  await send(organizer, "A");
  assert.deepEqual(textsOf(await act.messages()), ["A", "C", "B", "A"]);
});

test("bursts from both sides keep each sender's order, and page without gaps", async () => {
  const { organizer, act, threadId } = await openChat();
  const burst = (prefix) => Array.from({ length: 25 }, (_, index) => `${prefix}${index}`);
  await Promise.all([
    ...burst("o").map((text) => organizer.say(text)),
    ...burst("a").map((text) => act.say(text)),
  ]);
  const texts = [];
  for (let cursor = ""; cursor !== null;) {
    const page = await act.get(`/threads/${threadId}/messages?cursor=${cursor}`);
    texts.unshift(...textsOf(page.items).reverse());
    cursor = page.nextCursor;
  }
  for (const prefix of ["o", "a"]) {
    assert.deepEqual(
      texts.filter((text) => text.startsWith(prefix)),
      burst(prefix),
    );
  }
});

test("reading ticks messages and clears the counts; writing alone does not", async () => {
  const { organizer, act, threadId } = await openChat();
  const first = await organizer.say("One");
  await organizer.say("Two");
  await act.say("Written offline");
  assert.equal((await act.thread()).unreadCount, 2);
  assert.equal((await act.get("/me/badges")).chats, 1);

  const tick = once(organizer.socket, "read");
  await act.emit("read", { seq: first.seq });
  assert.deepEqual(await tick, [{ threadId, userId: act.id, seq: 1 }]);
  assert.deepEqual(
    (await organizer.messages()).map(({ readBy }) => readBy),
    [[], [], [act.id]],
  );

  await act.emit("read");
  await act.emit("read", { seq: 0 });
  await act.say("Caught up");
  assert.equal((await act.thread()).unreadCount, 0);
  assert.equal((await act.get("/me/badges")).chats, 0);
});

test("typing reaches the other side", async () => {
  const { organizer, act, threadId } = await openChat();
  const typing = once(act.socket, "typing");
  organizer.socket.emit("typing", { threadId });
  assert.deepEqual(await typing, [{ threadId, userId: organizer.id, name: "Lakeside Events" }]);
});

test("only a side that stays behind is notified, and only once", async () => {
  const { organizer, act } = await openChat();
  const notices = async (person) => {
    await market.goTo(market.clock.now(), NOTIFY_AFTER_MS);
    return (await person.get("/notifications")).items.filter(({ kind }) => kind === "chat.unread");
  };
  await organizer.say("Seen at once");
  await act.emit("read");
  assert.equal((await notices(act)).length, 0);
  for (const text of ["Hello?", "Anyone?"]) {
    await organizer.say(text);
    assert.equal((await notices(act)).length, 1);
  }
  assert.equal((await notices(organizer)).length, 0);
});

test("bad events are refused, and the socket carries on", async () => {
  const { act } = await openChat();
  for (const [field, draft] of [
    ["text", { text: "  " }],
    ["text", { text: "x".repeat(4001) }],
    ["text", { text: "a\0b" }],
    ["clientTempId", { clientTempId: undefined }],
    ["threadId", { threadId: "7" }],
    ["imageUrl", { imageUrl: "https://example.com/pixel.png" }],
  ]) {
    assert.deepEqual(Object.keys((await act.say("Hi", draft)).error.fields), [field]);
  }
  act.socket.emit("read", null);
  assert.equal((await act.socket.emitWithAck("message:send")).error.code, "invalid_input");
  await act.say("Fine");
  assert.deepEqual(textsOf(await act.messages()), ["Fine"]);
});

test("a stranger can neither read, write nor hear a thread", async () => {
  const { organizer, threadId } = await openChat();
  for (const person of [await market.talent(), await market.organizer()]) {
    const stranger = await online(person, threadId);
    await organizer.say("Private");
    assert.equal((await stranger.say("Hi")).error.code, "not_found");
    assert.equal((await stranger.emit("read")).error.code, "not_found");
    assert.equal((await stranger.emit("typing")).error.code, "not_found");
    await assertRefused(stranger.attempt.get(`/threads/${threadId}/messages`), 404);
    assert.deepEqual((await stranger.get("/threads")).items, []);
    assert.deepEqual(await stranger.heard(), []);
  }
});

test("a read-only thread refuses new messages but still acknowledges old ones", async () => {
  const { act, threadId } = await openChat();
  const sent = await act.say("In time", { clientTempId: "early" });
  await makeThreadReadOnly(market.ctx, threadId);
  assert.equal((await act.say("Too late")).error.code, "thread_read_only");
  assert.deepEqual(await act.say("In time", { clientTempId: "early" }), sent);
  assert.equal((await act.thread()).readOnly, true);
});

test("a representative's chats are listed by activity, for one act or all", async () => {
  const agent = await market.representative();
  const older = await openChat(await market.managedAct(agent));
  const newer = await openChat(await market.managedAct(agent, { stageName: "Moth" }));
  await older.organizer.say("Bump");
  const firstPage = await agent.get("/threads?limit=1");
  const secondPage = await agent.get(`/threads?cursor=${firstPage.nextCursor}`);
  const scoped = await agent.get(`/threads?talentId=${newer.act.talentId}`);
  assert.deepEqual(
    [firstPage, secondPage, scoped].map(({ items }) => items.map(({ id }) => id)),
    [[older.threadId], [newer.threadId], [newer.threadId]],
  );
  assert.equal(scoped.items[0].lastMessage, null);
});

test("one message sent from several sockets at once is stored once, leaving no gap", async () => {
  const { organizer, act, threadId } = await openChat();
  const devices = await Promise.all([1, 2, 3, 4].map(() => online(act, threadId)));
  const answers = await Promise.all(
    devices.map(({ say }) => say("Once", { clientTempId: "same" })),
  );
  assert.equal(new Set(answers.map(({ id }) => id)).size, 1);
  assert.equal((await act.say("Next")).seq, 2);
  assert.deepEqual(textsOf(await organizer.messages()), ["Next", "Once"]);
});

const somePhoto = async (person) => uploadPhoto(person, await plainImage(8, 8).png().toBuffer());
const statusOfPhoto = async (person, url) =>
  (await person.attempt.get(url.replace("/api", ""))).status;

test("a photo can be sent only by its uploader, and read only in its thread", async () => {
  const { organizer, act } = await openChat();
  const imageUrl = await somePhoto(organizer);
  assert.equal(await statusOfPhoto(act, imageUrl), 404);
  assert.ok((await act.say("", { imageUrl })).error.fields.imageUrl);

  assertHas(await organizer.say("", { imageUrl }), { text: "", imageUrl });
  assert.equal(await statusOfPhoto(act, imageUrl), 200);
  assert.equal(await statusOfPhoto(await market.talent(), imageUrl), 404);
  assert.equal(await statusOfPhoto(market.signedOut, imageUrl), 404);
});

test("a removed representative loses the thread at once, on an open socket too", async () => {
  const { organizer, act, threadId } = await openChat();
  const agent = await online(await market.representative(), threadId);
  await represent(agent, act, 10);
  const imageUrl = await somePhoto(organizer);
  await organizer.say("Before", { imageUrl });
  assertHas(await agent.say("On it"), { senderName: "Northside Agency" });

  await act.delete(`/roster/${act.talentId}`);
  await organizer.say("After");
  assert.equal((await agent.say("Still here?")).error.code, "not_found");
  assert.deepEqual(await agent.heard(), ["Before", "On it"]);
  await assertRefused(agent.attempt.get(`/threads/${threadId}/messages`), 404);
  assert.equal(await statusOfPhoto(agent, imageUrl), 404);
  assert.deepEqual(await act.heard(), ["Before", "On it", "After"]);
});

test("deleting an account closes its chats, then empties its messages", async () => {
  const { organizer, act } = await openChat();
  await organizer.say("What is your number?");
  await act.say("555 0100");
  await act.delete("/me");
  assert.equal((await organizer.say("Hello?")).error.code, "thread_read_only");
  await market.goTo(market.clock.now(), 30 * DAY);
  const [erased, kept] = await organizer.messages();
  assert.deepEqual([erased.text, kept.text], ["", "What is your number?"]);
  assert.notEqual(erased.senderName, act.displayName);
});

test("a socket opened before onboarding can write afterwards", async () => {
  const organizer = await online(await market.newcomer());
  const { id: cityId } = cityNamed("Austin");
  await organizer.post("/me/onboarding", { role: "organizer", organizationName: "Early", cityId });
  const { threadId } = await market.book({ organizer, act: await market.talent(), to: "draft" });
  assertHas(await organizer.say("Hello", { threadId }), { seq: 1, senderName: "Early" });
});
