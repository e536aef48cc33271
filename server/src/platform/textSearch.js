import { and, sql } from "drizzle-orm";

const MAX_WORDS = 8;

/** Lower case without accents, done in SQL so that it needs no extension and no particular locale for Latin text. */
export const folded = (value) =>
  sql`lower(regexp_replace(normalize(${value}, NFKD), '[\\u0300-\\u036f]', '', 'g'))`;

/** Every word of `query` appears somewhere in the columns. No condition for an empty query. */
export function containsText(query, columns) {
  if (!query) return undefined;
  const haystack = folded(sql`concat_ws(' ', ${sql.join(columns, sql`, `)})`);
  return and(
    ...query
      .split(/\s+/, MAX_WORDS)
      .map((word) => sql`strpos(${haystack}, ${folded(sql`${word}::text`)}) > 0`),
  );
}
