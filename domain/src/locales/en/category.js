export default {
  band: "Band",
  singer: "Singer",
  instrumentalist: "Instrumentalist",
  dj: "DJ",
  comedian: "Comedian",
  magician: "Magician",
  dancer: "Dancer",
  host: "Host",
  speaker: "Speaker",
  circus: "Circus",
  theatre: "Theatre",
  other: "Other",
};
