export default {
  band: "Banda",
  singer: "Cantante",
  instrumentalist: "Instrumentista",
  dj: "DJ",
  comedian: "Comedia",
  magician: "Magia",
  dancer: "Danza",
  host: "Presentador",
  speaker: "Conferencia",
  circus: "Circo",
  theatre: "Teatro",
  other: "Otro",
};
