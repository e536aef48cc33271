// Draws the app's icons and splash picture from mobile/assets/spotlight.svg.
import { join } from "node:path";
import sharp from "sharp";
import { root } from "./run.js";

const EMERALD = "#059669";

const asset = (name) => join(root, "mobile/assets", name);

const ICONS = [
  { name: "icon.png", size: 1024, cornerShare: 0 },
  { name: "mark.png", size: 384, cornerShare: 0.26 },
  // Android crops this layer to its middle two thirds, and paints the ground itself.
  { name: "android-foreground.png", size: 1024, artShare: 0.62, ground: "none" },
];

for (const { name, size, cornerShare = 0, artShare = 1, ground = EMERALD } of ICONS) {
  const tile = `<svg width="${size}" height="${size}"><rect width="100%" height="100%" rx="${size * cornerShare}" fill="${ground}"/></svg>`;
  const art = await sharp(asset("spotlight.svg"))
    .resize(Math.round(size * artShare))
    .toBuffer();
  await sharp(Buffer.from(tile))
    .composite([{ input: art }])
    .png({ compressionLevel: 9 })
    .toFile(asset(name));
}
