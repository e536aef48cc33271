import { recogniseColumns } from "./columns.js";
import { HEADER_SEARCH_ROWS, isFilled } from "./limits.js";

const count = (items, test) => items.filter(test).length;

function findHeader(rows) {
  const guesses = rows.slice(0, HEADER_SEARCH_ROWS).map(({ cells }, index) => {
    const recognised = count(recogniseColumns(cells), Boolean);
    // One known word proves nothing: "Band" is a title and also a category.
    return { index, recognised: recognised > 1 ? recognised : 0, width: count(cells, isFilled) };
  });
  const widest = Math.max(...guesses.map(({ width }) => width));
  const [best] = guesses.toSorted((a, b) => b.recognised - a.recognised);
  return best?.recognised ? best : guesses.find(({ width }) => width > widest / 2);
}

/** Of several readings of a file (separators, or worksheets), the one most like a roster. */
export function likeliestTable(tables) {
  return tables
    .filter(({ rows }) => rows.length > 0)
    .map((table) => ({ ...table, header: findHeader(table.rows) }))
    .sort(
      ({ header: a }, { header: b }) =>
        b.recognised - a.recognised || (a.recognised ? 0 : b.width - a.width),
    )[0];
}
