import assert from "node:assert/strict";
import { test } from "node:test";
import { MAX_PHOTO_BYTES } from "@talent-booking/domain/photos";
import { DAY } from "@talent-booking/domain/time";
import sharp from "sharp";
import { messages } from "../src/chat/tables.js";
import { formWithFile, uploadPhoto } from "../src/demo/photos.js";
import { assertHas, assertRefused } from "./support/assertions.js";
import { phonePhoto, plainImage } from "./support/photos.js";
import { useMarketplace } from "./support/useMarketplace.js";

const market = await useMarketplace();
const [act, organizer, stranger] = [
  await market.talent(),
  await market.organizer(),
  await market.organizer(),
];
const smallPng = await plainImage(40, 30).png().toBuffer();

const fetchPhoto = (person, url) => person.attempt.get(url.replace("/api", ""));
const statusesFor = (url, ...people) =>
  Promise.all(people.map(async (person) => (await fetchPhoto(person, url)).status));
const showInGallery = (...urls) =>
  act.patch(`/talent/${act.talentId}`, { media: urls.map((url) => ({ type: "photo", url })) });

async function sendInChat(sender, imageUrl, parties) {
  const { threadId } = await market.book({ ...parties, to: "draft" });
  const message = { seq: 1000, clientTempId: imageUrl, text: "", sentAt: market.clock.now() };
  await market.ctx.db
    .insert(messages)
    .values({ ...message, threadId, senderId: sender.id, imageUrl });
}

test("a rotated, geotagged phone photo comes back upright, resized and with no metadata", async () => {
  const original = await phonePhoto();
  const before = await sharp(original).metadata();
  assert.equal(before.orientation, 6);
  assert.ok(before.exif);

  const { bytes, headers } = await fetchPhoto(act, await uploadPhoto(act, original));
  assert.equal(headers["content-type"], "image/jpeg");
  assertHas(await sharp(bytes).metadata(), {
    width: 1067,
    height: 1600,
    exif: undefined,
    xmp: undefined,
    orientation: undefined,
  });
  const [red, , blue] = await sharp(bytes)
    .extract({ left: 1000, top: 50, width: 1, height: 1 })
    .raw()
    .toBuffer();
  assert.ok(red > 200 && blue < 50, "the top is red");
});

for (const format of ["png", "webp", "gif", "avif"]) {
  test(`a small ${format} is stored as a JPEG of the same size`, async () => {
    const url = await uploadPhoto(act, await plainImage(40, 30).toFormat(format).toBuffer());
    const { bytes } = await fetchPhoto(act, url);
    assertHas(await sharp(bytes).metadata(), { format: "jpeg", width: 40, height: 30 });
  });
}

const REFUSED = [
  ["raw HEIC", 400, "photo_is_heic", () => Buffer.from("\0\0\0\x18ftypheic\0\0\0\0mif1heic")],
  ["SVG", 400, "photo_is_svg", () => '<?xml version="1.0"?><svg width="9" height="9"/>'],
  ["a PDF", 400, "not_a_photo", () => "%PDF-1.7"],
  ["an empty file", 400, "not_a_photo", () => ""],
  ["half a JPEG", 400, "photo_damaged", async () => (await phonePhoto()).subarray(0, 9000)],
  [
    "a byte over 20 MB",
    413,
    "photo_too_large",
    () => Buffer.concat([smallPng], MAX_PHOTO_BYTES + 1),
  ],
  ["81 megapixels", 413, "too_many_pixels", () => plainImage(9000, 9000).jpeg().toBuffer()],
];

for (const [name, status, code, makeFile] of REFUSED) {
  test(`${name} is refused with its reason`, async () => {
    const attempt = act.attempt.post("/uploads", formWithFile(await makeFile()));
    assert.match((await assertRefused(attempt, status, code)).message, /photo|SVG/);
  });
}

test("exactly 20 MB is taken", async () => {
  assert.match(
    await uploadPhoto(act, Buffer.concat([smallPng], MAX_PHOTO_BYTES)),
    /^\/api\/uploads\//,
  );
});

test("a request with no file names the field, and a broken one is a 400", async () => {
  for (const body of [{}, new FormData(), formWithFile(smallPng, "photo")]) {
    const { fields } = await assertRefused(act.attempt.post("/uploads", body), 400);
    assert.ok(fields.file);
  }
  await assertRefused(
    act.attempt.post("/uploads", "x", { "content-type": "multipart/form-data" }),
    400,
  );
});

test("an Idempotency-Key replays the same file and refuses another", async () => {
  const send = (bytes) =>
    act.attempt.post("/uploads", formWithFile(bytes), { "idempotency-key": "once" });
  assert.equal((await send(smallPng)).body.url, (await send(smallPng)).body.url);
  await assertRefused(send(await plainImage(9, 9).png().toBuffer()), 409, "key_reused");
});

test("a photo is public only while it is in a gallery", async () => {
  const url = await uploadPhoto(act, smallPng);
  const viewers = [act, stranger, market.signedOut];
  assert.deepEqual(await statusesFor(url, ...viewers), [200, 404, 404]);
  await showInGallery(url);
  assert.deepEqual(await statusesFor(url, ...viewers), [200, 200, 200]);
  await showInGallery();
  assert.deepEqual(await statusesFor(url, ...viewers), [200, 404, 404]);
});

test("a photo sent in a chat is seen by its members only", async () => {
  const agent = await market.managedAct(await market.representative());
  const url = await uploadPhoto(organizer, smallPng);
  await sendInChat(organizer, url, { organizer, act: agent });
  assert.deepEqual(
    await statusesFor(url, organizer, agent, act, stranger, market.signedOut),
    [200, 200, 404, 404, 404],
  );
});

test("uploads that nothing shows are removed after a week", async () => {
  const urls = await Promise.all([1, 2, 3].map(() => uploadPhoto(act, smallPng)));
  const [, inGallery, inChat] = urls;
  await showInGallery(inGallery);
  await sendInChat(act, inChat, { organizer, act });
  async function statusesAfter(days) {
    await market.goTo(market.clock.now(), days * DAY);
    return (await Promise.all(urls.map((url) => statusesFor(url, act)))).flat();
  }

  assert.deepEqual(await statusesAfter(6), [200, 200, 200]);
  assert.deepEqual(await statusesAfter(2), [404, 200, 200]);
  await showInGallery();
  assert.deepEqual(await statusesAfter(8), [404, 404, 200]);
});

test("a photo has a small square thumbnail, as private as the photo", async () => {
  const url = `${await uploadPhoto(act, await phonePhoto())}?size=thumbnail`;
  assert.deepEqual(await statusesFor(url, stranger), [404]);
  const { bytes } = await fetchPhoto(act, url);
  assertHas(await sharp(bytes).metadata(), { width: 192, height: 192 });
  assert.deepEqual((await fetchPhoto(act, url)).bytes, bytes);
  assert.deepEqual(await statusesFor(url, stranger), [404]);
});
