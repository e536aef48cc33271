import { MAX_PHOTO_BYTES } from "@talent-booking/domain/photos";
import { phonePhoto } from "../server/test/support/photos.js";
import { button, expect, expectAccessible, fill, tap, test, text, toast } from "./support/index.js";

async function addPhoto(page, buffer, mimeType = "image/jpeg") {
  const choosing = page.waitForEvent("filechooser");
  await tap(page, "Add photos");
  await (await choosing).setFiles({ name: "photo.jpg", mimeType, buffer });
}

const coverSize = (page) =>
  page
    .getByTestId("gallery")
    .filter({ visible: true })
    .locator("img")
    .first()
    .evaluate((image) => [image.naturalWidth, image.naturalHeight]);

/** A minute of silence as a WAV file: 8-bit mono at 8 kHz. */
function silence() {
  const header = Buffer.from(
    "RIFF\x24\x53\x07\0WAVEfmt \x10\0\0\0\x01\0\x01\0\x40\x1f\0\0\x40\x1f\0\0\x01\0\x08\0data\0\x53\x07\0",
    "latin1",
  );
  return Buffer.concat([header, Buffer.alloc(480_000, 128)]);
}

test("a profile gets a photo and a link, is previewed and published, and wins a look", async ({
  market,
  openAs,
}) => {
  const act = await market.talent();
  const page = await openAs(act, "/profile");
  await tap(page, "Edit profile");
  await tap(page, "Add link");
  await fill(page, { Link: "javascript:alert(1)", Caption: "Live at the lake" });
  await tap(page, "Add to gallery");
  await expect(text(page, "Enter a link that starts with http")).toBeVisible();
  await fill(page, { Link: "https://example.com/live" });
  await tap(page, "Add to gallery");

  await addPhoto(page, await phonePhoto());
  await fill(page, {
    "Caption of item 2": "On stage",
    Bio: "Soul for all ages.",
    Genres: "Soul, Funk",
    "Fee from": "1500",
    "Fee up to": "900",
    "Set length": "75",
  });
  await tap(page, "Move item 2 up");
  await tap(page, "Save");
  await expect(text(page, "The maximum cannot be less than the minimum.")).toBeVisible();
  await fill(page, { "Fee up to": "2,500" });
  await expectAccessible(page);
  await tap(page, "Preview", "tab");
  await expect(text(page, "$1,500–2,500")).toBeVisible();
  await expect.poll(() => coverSize(page)).toEqual([1067, 1600]);
  await tap(page, "Save");
  await tap(page, "Publish");
  await expect(text(page, /^Published$/)).toBeVisible();
  expect(await act.get(`/talent/${act.talentId}`)).toMatchObject({
    genres: ["Soul", "Funk"],
    media: [
      { type: "photo", caption: "On stage" },
      { type: "audio", caption: "Live at the lake" },
    ],
  });

  const organizer = await market.organizer();
  const gig = await market.postGig(organizer);
  await market.bid(act, gig);
  const visitor = await openAs(organizer, `/gig/${gig.id}`, {
    permissions: ["clipboard-read", "clipboard-write"],
  });
  await tap(visitor, /^Velvet Hour/);
  await expect(text(visitor, "Soul for all ages.")).toBeVisible();
  await expect.poll(() => coverSize(visitor)).toEqual([1067, 1600]);
  await expectAccessible(visitor);
  await tap(visitor, "Share profile");
  await expect
    .poll(() => visitor.evaluate(() => navigator.clipboard.readText()))
    .toBe(`${market.url}/act/${act.talentId}`);
  await tap(visitor, "Make an offer");
  await expect(visitor).toHaveURL(`/offer/new?talentId=${act.talentId}`);
});

test("a file that is too large, or no photo, is refused in plain words", async ({
  market,
  openAs,
}) => {
  const act = await market.talent();
  const page = await openAs(act, `/act/${act.talentId}/edit`);
  await addPhoto(page, Buffer.concat([await phonePhoto()], MAX_PHOTO_BYTES + 1));
  await expect(toast(page)).toContainText("at most 20 MB");
  await addPhoto(page, Buffer.from("Dear diary"));
  await expect(toast(page)).toContainText("not a photo");
  await expect(text(page, "0/30")).toBeVisible();
});

test("a media file plays in place, and any other link opens its site", async ({
  market,
  openAs,
}) => {
  const media = [
    { type: "audio", url: `${market.url}/demo.wav`, caption: "Demo" },
    { type: "video", url: `${market.url}/gone.mp4`, caption: "Old reel" },
    { type: "video", url: `${market.url}/api/health`, caption: "Channel" },
  ];
  const act = await market.talent({ profile: { media } });
  const page = await openAs(act, "/profile");
  await page.route("**/demo.wav", (route) =>
    route.fulfill({ contentType: "audio/wav", body: silence() }),
  );
  const isPlaying = () =>
    page.locator("video").evaluate((player) => !player.paused && player.currentTime > 0);

  await tap(page, "Play Demo");
  await expect.poll(isPlaying).toBe(true);
  await tap(page, "Pause Demo");
  await expect.poll(isPlaying).toBe(false);
  await tap(page, "Play Demo");
  await expect.poll(isPlaying).toBe(true);
  await tap(page, "Play Old reel");
  await expect(button(page, "Open link")).toBeVisible();

  const opening = page.context().waitForEvent("page");
  await tap(page, "Open Channel");
  await expect(await opening).toHaveURL(media[2].url);
});
