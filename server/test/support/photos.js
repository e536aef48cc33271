import sharp from "sharp";

export const plainImage = (width, height, background = "red") =>
  sharp({ create: { width, height, channels: 3, background } });

/** As a phone held upright saves it: lying on its side and geotagged. Seen upright, its top half is red and its bottom half blue. */
export async function phonePhoto() {
  const blueHalf = await plainImage(1500, 2000, "blue").png().toBuffer();
  return plainImage(3000, 2000)
    .composite([{ input: blueHalf, gravity: "east" }])
    .withExif({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "30/1 16/1 2/1" } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
}
