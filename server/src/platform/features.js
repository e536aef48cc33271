import { existsSync, readdirSync } from "node:fs";

const SOURCE = new URL("../", import.meta.url);

/** The default export of `fileName` in each feature folder that has one, as `[feature, export]`. */
export function loadFromFeatures(fileName) {
  const features = readdirSync(SOURCE).filter(
    (name) => name !== "platform" && existsSync(new URL(`${name}/${fileName}`, SOURCE)),
  );
  return Promise.all(
    features.map(async (name) => [
      name,
      (await import(new URL(`${name}/${fileName}`, SOURCE))).default,
    ]),
  );
}
