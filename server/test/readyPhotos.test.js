import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import sharp from "sharp";
import { formWithFile, uploadPhoto } from "../src/demo/photos.js";
import { assertHas, assertRefused } from "./support/assertions.js";
import { plainImage } from "./support/photos.js";
import { useMarketplace } from "./support/useMarketplace.js";

const market = await useMarketplace();
const act = await market.talent();

const PLACE = "30.2672 N 97.7431 W";
const [COMMENT, FIRST_APPLICATION, START_OF_SCAN] = [0xfe, 0xe0, Buffer.from([0xff, 0xda])];

const grainy = (width, height) => {
  const noise = { type: "gaussian", mean: 128, sigma: 20 };
  return sharp({ create: { width, height, channels: 3, noise } });
};
const pixelsOf = (jpeg) => sharp(jpeg).raw().toBuffer();
const download = async (url) => (await act.attempt.get(url.replace("/api", ""))).bytes;
const stored = async (file) => download(await uploadPhoto(act, file));

function withSegment(jpeg, marker, text, position = 2) {
  const head = Buffer.from([0xff, marker, 0, text.length + 2]);
  const parts = [jpeg.subarray(0, position), head, Buffer.from(text), jpeg.subarray(position)];
  return Buffer.concat(parts);
}

test("a photo that already fits keeps its exact pixels, and loses every note of its place", async () => {
  const photo = await grainy(1600, 900)
    .withExif({ IFD0: { ImageDescription: PLACE }, IFD3: { GPSLatitudeRef: "N" } })
    .withXmp(`<x:xmpmeta xmlns:x="adobe:ns:meta/">${PLACE}</x:xmpmeta>`)
    .jpeg()
    .toBuffer();
  const applications = Array.from({ length: 16 }, (_, number) => FIRST_APPLICATION + number);
  const noted = [COMMENT, ...applications].reduce(
    (file, marker) => withSegment(file, marker, PLACE),
    photo,
  );
  // As a motion photo's video and a portrait's depth map follow the picture.
  const result = await stored(Buffer.concat([noted, Buffer.from(`ftypmp42 ${PLACE}`), photo]));

  assert.ok(!result.includes(PLACE));
  assertHas(await sharp(result).metadata(), { exif: undefined, xmp: undefined });
  assert.ok((await pixelsOf(result)).equals(await pixelsOf(photo)));
});

test("a wide-gamut photo keeps its colours", async () => {
  const photo = await plainImage(40, 30, "#c83232").withIccProfile("p3").jpeg().toBuffer();
  assert.deepEqual(await pixelsOf(await stored(photo)), await pixelsOf(photo));
});

test("a note between the scans of a progressive photo is dropped too", async () => {
  const photo = await grainy(80, 60).jpeg({ progressive: true }).toBuffer();
  const result = await stored(withSegment(photo, COMMENT, PLACE, photo.lastIndexOf(START_OF_SCAN)));
  assert.ok(!result.includes(PLACE));
  assertHas(await sharp(result).metadata(), { width: 80, height: 60 });
});

test("a small photo is still turned upright, and a CMYK one converted", async () => {
  const onItsSide = await plainImage(40, 30).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  assertHas(await sharp(await stored(onItsSide)).metadata(), { width: 30, height: 40 });
  const forPrint = await plainImage(40, 30).toColourspace("cmyk").jpeg().toBuffer();
  assertHas(await sharp(await stored(forPrint)).metadata(), { space: "srgb" });
});

test("a photo that fits but is heavy is made lighter", async () => {
  const photo = await grainy(1600, 1200).jpeg({ quality: 100 }).toBuffer();
  assert.ok((await stored(photo)).length < photo.length / 2);
});

test("half of a photo that fits is refused", async () => {
  const photo = await grainy(300, 900).jpeg().toBuffer();
  const form = formWithFile(photo.subarray(0, photo.length / 2));
  await assertRefused(act.attempt.post("/uploads", form), 400, "photo_damaged");
});

test("whichever byte is spoilt, a photo is refused or stored readable without its place", async () => {
  const plain = await plainImage(40, 30).jpeg().toBuffer();
  const photo = Buffer.concat([withSegment(plain, COMMENT, PLACE), Buffer.from(PLACE)]);
  const statuses = new Set();
  const spoilings = fc.tuple(fc.nat(photo.length - 1), fc.nat(255));
  for (const [position, value] of fc.sample(spoilings, { seed: 8, numRuns: 150 })) {
    const spoilt = Buffer.from(photo).fill(value, position, position + 1);
    const { status, body } = await act.attempt.post("/uploads", formWithFile(spoilt));
    statuses.add(status);
    if (status !== 200) continue;
    const result = await download(body.url);
    assert.ok(!result.includes(PLACE), `byte ${position} as ${value}`);
    assertHas(await sharp(await download(`${body.url}?size=thumbnail`)).metadata(), { width: 192 });
  }
  assert.deepEqual([...statuses].sort(), [200, 400]);
});
