export const CATEGORIES = [
  "band",
  "singer",
  "instrumentalist",
  "dj",
  "comedian",
  "magician",
  "dancer",
  "host",
  "speaker",
  "circus",
  "theatre",
  "other",
];
