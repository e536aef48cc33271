import { randomUUID } from "node:crypto";
import { HOUR } from "@talent-booking/domain/time";
import { endAllSessions } from "../server/src/accounts/sessions.js";
import { makeThreadReadOnly } from "../server/src/chat/threads.js";
import { represent } from "../server/src/demo/representation.js";
import { plainImage } from "../server/test/support/photos.js";
import {
  button,
  confirmWith,
  expect,
  expectAccessible,
  field,
  fill,
  fromDrawer,
  tap,
  test,
  text,
  toast,
} from "./support/index.js";

async function openChat(market) {
  const [organizer, act] = [await market.organizer(), await market.talent()];
  const { threadId } = await market.book({ organizer, act, to: "draft" });
  const socket = await market.connect(organizer);
  return {
    organizer,
    act,
    threadId,
    path: `/thread/${threadId}`,
    organizerSays: (words) =>
      socket.emitWithAck("message:send", { threadId, clientTempId: randomUUID(), text: words }),
    stored: async () =>
      (await organizer.get(`/threads/${threadId}/messages`)).items
        .map((item) => item.text)
        .reverse(),
  };
}

const bubble = (page, words) => page.getByTestId("message").filter({ hasText: words });

async function say(page, words) {
  await fill(page, { Message: words });
  await tap(page, "Send");
  await expect(field(page, "Message")).toHaveValue("");
}

/** Stands between the page and its socket. `line.isUp` and `line.drops(frame)` may be changed. */
async function faultyLine(page) {
  const line = { isUp: true, drops: () => false };
  await page.routeWebSocket(/socket\.io/, (client) => {
    if (!line.isUp) return client.close();
    const server = client.connectToServer();
    return server.onMessage((frame) => (line.drops(frame) ? client.close() : client.send(frame)));
  });
  return line;
}

async function signIn(page, { email, password }) {
  await tap(page, "Sign in");
  await fill(page, { "E-mail": email, Password: password });
  await tap(page, "Sign in");
  await expect(button(page, "Open menu")).toBeVisible();
}

test("text is delivered live, with typing, unread counts and read ticks", async ({
  market,
  openAs,
}) => {
  const { organizer, act, path } = await openChat(market);
  const sender = await openAs(organizer, path);
  const reader = await openAs(act, "/chat");
  await expect(text(reader, "No messages yet")).toBeVisible();

  await say(sender, "<b>Load-in</b> is at 5");
  await expect(bubble(sender, "Load-in").getByRole("img", { name: "Sent" })).toBeVisible();
  await expect(reader.getByRole("img", { name: "1 unread message" })).toBeVisible();
  await expectAccessible(reader);

  await tap(reader, /<b>Load-in<\/b> is at 5/);
  await expect(bubble(sender, "Load-in").getByRole("img", { name: "Read" })).toBeVisible();
  await fill(reader, { Message: "See you" });
  await expect(text(sender, "Sam Rivera is typing…")).toBeVisible();
  await say(reader, "See you then");
  await expect(bubble(sender, "See you then")).toBeVisible();
  await expectAccessible(sender);

  await fill(reader, { Message: "Half a thought" });
  await tap(reader, "Back");
  await expect(reader.getByRole("img", { name: /unread message/ })).toHaveCount(0);
  await tap(reader, /You: See you then/);
  await expect(field(reader, "Message")).toHaveValue("Half a thought");
});

test("acceptance check 11: a message sent offline is pending, then delivered on reconnecting", async ({
  market,
  openAs,
}) => {
  const { act, path, organizerSays, stored } = await openChat(market);
  const page = await openAs(act, path);
  await expect(text(page, "No messages yet")).toBeVisible();

  await page.context().setOffline(true);
  await expect(text(page, "No connection")).toBeVisible();
  await say(page, "In a tunnel");
  await expect(bubble(page, "In a tunnel")).toContainText("Pending");
  await organizerSays("Sent meanwhile");
  expect(await stored()).toEqual(["Sent meanwhile"]);

  await page.context().setOffline(false);
  await expect(bubble(page, "In a tunnel").getByRole("img", { name: "Sent" })).toBeVisible();
  await expect(bubble(page, "Sent meanwhile")).toBeVisible();
  expect(await stored()).toEqual(["Sent meanwhile", "In a tunnel"]);
});

test("the queue survives a restart and a lost acknowledgement, in order", async ({
  market,
  openAs,
}) => {
  const { act, path, stored } = await openChat(market);
  const page = await openAs(act, path);
  const line = await faultyLine(page);
  line.isUp = false;
  await page.reload();
  for (const words of ["Alpha", "Bravo", "Charlie"]) await say(page, words);
  await page.reload();
  await expect(page.getByText("Pending")).toHaveCount(3);

  let losses = 0;
  line.drops = (frame) => frame.includes("Bravo") && losses++ < 2;
  line.isUp = true;
  await expect(page.getByRole("img", { name: "Sent" })).toHaveCount(3, { timeout: 30_000 });
  await expect(page.getByTestId("message")).toHaveText([/Charlie/, /Bravo/, /Alpha/]);
  expect(losses).toBeGreaterThan(1);
  expect(await stored()).toEqual(["Alpha", "Bravo", "Charlie"]);
});

test("an unsent message is wiped by signing out, but waits for a user whose session ended", async ({
  market,
  openAs,
}) => {
  const { organizer, act, path, stored } = await openChat(market);
  const page = await openAs(act, path);
  const line = await faultyLine(page);
  line.isUp = false;
  await page.reload();
  await say(page, "Kept for later");
  await endAllSessions(market.ctx, act.id);
  await market.goTo(market.clock.now(), HOUR);
  await page.goto("/");

  await signIn(page, organizer);
  await page.goto(path);
  await expect(text(page, "No messages yet")).toBeVisible();
  await say(page, "Never mind");
  await page.goto("/home");
  await fromDrawer(page, "Sign out");
  await confirmWith(page, "Sign out");
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain("Never mind");

  line.isUp = true;
  await signIn(page, act);
  await expect.poll(stored).toEqual(["Kept for later"]);
});

test("a message that the server refuses says so, and can be removed", async ({
  market,
  openAs,
}) => {
  const { act, path, threadId } = await openChat(market);
  const page = await openAs(act, path);
  await expect(text(page, "No messages yet")).toBeVisible();
  await page.context().setOffline(true);
  await say(page, "Too late");
  await makeThreadReadOnly(market.ctx, threadId);
  await page.context().setOffline(false);

  await expect(bubble(page, "Too late")).toContainText("Not sent");
  await expect(bubble(page, "Too late")).toContainText("This chat is closed.");
  await expect(field(page, "Message")).toHaveCount(0);
  await tap(page, "Remove");
  await expect(bubble(page, "Too late")).toHaveCount(0);
});

test("a photo chosen offline reaches the other side", async ({ market, openAs }) => {
  const { organizer, act, path } = await openChat(market);
  const [sender, reader] = [await openAs(act, path), await openAs(organizer, path)];
  await expect(text(sender, "No messages yet")).toBeVisible();
  await sender.context().setOffline(true);
  const chooser = sender.waitForEvent("filechooser");
  await tap(sender, "Send a photo");
  const buffer = await plainImage(640, 480).png().toBuffer();
  await (await chooser).setFiles({ name: "stage.png", mimeType: "image/png", buffer });
  await expect(text(sender, "Pending")).toBeVisible();

  await sender.context().setOffline(false);
  await expect(button(reader, "Open the photo").locator("img")).toHaveJSProperty(
    "naturalWidth",
    640,
  );
});

test("older messages load on scrolling up", async ({ market, openAs }) => {
  const { act, path, organizerSays } = await openChat(market);
  for (let number = 1; number <= 90; number++) await organizerSays(`Note ${number}.`);
  const page = await openAs(act, path);
  await expect(bubble(page, "Note 90.")).toBeInViewport();
  await page.mouse.move(195, 400);
  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(bubble(page, "Note 1.")).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [100] });
});

test("a representative who was removed while offline loses the chat, and is told", async ({
  market,
  openAs,
}) => {
  const { act, path, organizerSays, stored } = await openChat(market);
  const agent = await market.representative();
  await represent(agent, act, 10);
  await organizerSays("For the act's side");
  const page = await openAs(agent, path);
  await expect(bubble(page, "For the act's side")).toBeVisible();

  await page.context().setOffline(true);
  await say(page, "On it");
  await act.delete(`/roster/${act.talentId}`);
  await page.context().setOffline(false);
  await expect(toast(page)).toContainText("you are no longer in that chat");
  await expect(text(page, "This isn't available")).toBeVisible();
  await expect(page.getByTestId("message")).toHaveCount(0);
  expect(await stored()).toEqual(["For the act's side"]);
});
