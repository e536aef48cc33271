import { PHOTO_QUALITY, PHOTO_SIDE } from "@talent-booking/domain/photos";
import sharp from "sharp";
import { Refusal } from "../platform/errors.js";
import { withoutMetadata } from "./jpeg.js";

const MAX_MEGAPIXELS = 64;
const MAX_READY_BYTES = 1024 * 1024;
// Three pixels to a point for the largest avatar in a list.
const THUMBNAIL_SIDE = 192;

// Told by the first bytes, so that a file of any other kind never reaches a decoder.
const READABLE = /^(\xff\xd8\xff|\x89PNG|GIF8|RIFF.{4}WEBP|.{4}ftypavi[fs])/s;
const HEIC = /^.{4}ftyp(hei[cmsx]|hev[cmsx]|m[is]f1)/s;
const SVG = /<svg[\s>]/i;

function requireReadable(file) {
  const start = file.toString("latin1", 0, 1024);
  if (READABLE.test(start)) return;
  if (HEIC.test(start)) throw new Refusal(400, "photo_is_heic");
  throw new Refusal(400, SVG.test(start) ? "photo_is_svg" : "not_a_photo");
}

function refuseDamaged() {
  throw new Refusal(400, "photo_damaged");
}

const open = (file) => sharp(file, { limitInputPixels: false, failOn: "error" });

/** True of what the app sends. Encoding such a photo again would cost time and detail, and gain nothing. */
const isReady = (file, { format, width, height, channels, orientation = 1 }) =>
  format === "jpeg" &&
  file.length <= MAX_READY_BYTES &&
  Math.max(width, height) <= PHOTO_SIDE &&
  channels <= 3 &&
  orientation === 1;

const encodeAgain = (file) =>
  open(file)
    .autoOrient()
    .resize(PHOTO_SIDE, PHOTO_SIDE, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .jpeg({ quality: PHOTO_QUALITY })
    .toBuffer()
    .catch(refuseDamaged);

/** Decoding one pixel proves the tables that all the others use. */
const requireDecodable = (jpeg) =>
  open(jpeg)
    .keepIccProfile()
    .extract({ left: 0, top: 0, width: 1, height: 1 })
    .raw()
    .toBuffer()
    .catch(refuseDamaged);

export const thumbnailOf = (jpeg) =>
  open(jpeg).resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE).jpeg().toBuffer().catch(refuseDamaged);

/** The file as an upright JPEG of bounded size. Only pixels are kept, so no location survives. */
export async function cleanPhoto(file) {
  requireReadable(file);
  const facts = await open(file).metadata().catch(refuseDamaged);
  if (facts.width * facts.height > MAX_MEGAPIXELS * 1e6)
    throw new Refusal(413, "too_many_pixels", { max: MAX_MEGAPIXELS });
  const copy = isReady(file, facts) && withoutMetadata(file);
  if (copy) await requireDecodable(copy);
  return { data: copy || (await encodeAgain(file)), contentType: "image/jpeg" };
}
