export const CODE_DAYS = 7;

export const CODE_LENGTH = 8;

/** No 0, O, 1, I or L, which are mistaken for each other when read out or copied by hand. */
export const CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ";

const CODE = new RegExp(`^[${CODE_ALPHABET}]{${CODE_LENGTH}}$`);

/** "K7M2-QX9D" from a code typed in any case and spacing, or from its link. Null if it is no code. */
export function readCode(typed) {
  const characters = typed
    .replace(/^.*\/invite\/([^/?#\s]*).*$/is, "$1")
    .normalize("NFKC")
    .toUpperCase()
    .replace(/[^\p{L}\p{N}]/gu, "");
  return CODE.test(characters) ? `${characters.slice(0, 4)}-${characters.slice(4)}` : null;
}
