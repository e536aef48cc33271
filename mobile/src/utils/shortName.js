const LONGEST = 24;

/** For a name that leads a line, so that the fact after it is not the part that is cut. */
export function shortName(name) {
  const letters = [...name];
  return letters.length > LONGEST
    ? `${letters
        .slice(0, LONGEST - 1)
        .join("")
        .trimEnd()}…`
    : name;
}
