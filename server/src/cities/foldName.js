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

export const foldLetters = (letters) =>
  letters
    .replace(/['`´‘’ʻʼ]/g, "")
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/[^ -~]/gu, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/[^\p{L}\p{M}\p{N}]/gu, " ");

/**
 * Lower case, without accents or punctuation: "Saint-Étienne" becomes "saint etienne". Beyond ASCII
 * it goes letter by letter, as the index does, since normalising a whole word reorders its marks.
 */
export const foldName = (text) =>
  (/^[ -~]*$/.test(text) ? foldLetters(text) : Array.from(text, foldLetters).join(""))
    .replace(/ +/g, " ")
    .trim();
