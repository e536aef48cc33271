import { CATEGORIES } from "@talent-booking/domain/categories";
import { sharedMessages } from "@talent-booking/domain/locales/index";
import { foldName } from "../cities/foldName.js";

const OTHER_NAMES = {
  band: "live band, group, grupo, orquesta",
  singer: "vocalist, vocals, singer songwriter",
  instrumentalist: "musician, musico",
  dj: "d j, deejay, disc jockey",
  comedian: "comedy, comic, stand up, standup, comico, comediante, humorista",
  magician: "magic, illusionist, mago, maga, ilusionista",
  dancer: "dance, baile, bailarin, bailarina",
  host: "mc, emcee, presenter, presentador, presentadora",
  speaker: "keynote, keynote speaker, conferenciante, ponente",
  circus: "acrobat, acrobata",
  theatre: "theater, actor",
  other: "otra",
};

const categoriesByName = new Map(
  CATEGORIES.flatMap((category) =>
    [
      ...Object.values(sharedMessages).map((messages) => foldName(messages.category[category])),
      ...OTHER_NAMES[category].split(", "),
    ].flatMap((name) => [
      [name, category],
      [`${name}s`, category],
    ]),
  ),
);

/** "DJ / Singer" as ["dj", "singer"]; undefined if any name is unknown. */
export function categoriesNamed(cell) {
  const names = String(cell)
    .split(/[,;/|&+\n]| and | y /i)
    .filter((name) => name.trim());
  const categories = names.map((name) => categoriesByName.get(foldName(name)));
  return categories.every(Boolean) ? [...new Set(categories)] : undefined;
}

export function readCategories(cell, { t }) {
  const value = categoriesNamed(cell);
  if (value) return { value };
  const known = CATEGORIES.map((category) => t(`category:${category}`)).join(", ");
  return { problem: "rosterSheets:unknownCategory", values: { known } };
}
