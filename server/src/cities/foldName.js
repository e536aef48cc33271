// Unicode gives these letters no decomposition, yet people type them as the plain ones.
const PLAIN_LETTERS = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ð: "d",
  þ: "th",
  ı: "i",
  ς: "σ",
};

export const foldCharacter = (character) =>
  character
    .replace(/['`´‘’ʻʼ]/, "")
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/./gsu, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/[^\p{L}\p{M}\p{N}]/gu, " ");

/** Lower case, without accents or punctuation: "Saint-Étienne" becomes "saint etienne". */
export const foldName = (text) =>
  (/^[a-z ]*$/i.test(text) ? text.toLowerCase() : Array.from(text, foldCharacter).join(""))
    .replace(/ +/g, " ")
    .trim();
