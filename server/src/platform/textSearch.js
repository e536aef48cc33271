import { sql } from "drizzle-orm";

/** Lower case without accents, done in SQL so that it needs no extension and no particular locale for Latin text. */
export const folded = (value) =>
  sql`lower(regexp_replace(normalize(${value}, NFKD), '[\\u0300-\\u036f]', '', 'g'))`;

/** Every word of `query` appears somewhere in the columns. No condition for an empty query. */
export function containsText(query, columns) {
  if (!query) return undefined;
  const haystack = folded(sql`concat_ws(' ', ${sql.join(columns, sql`, `)})`);
  const words = sql`regexp_split_to_table(${folded(sql`${query}::text`)}, '\\s+')`;
  return sql`not exists (select from ${words} as word where strpos(${haystack}, word) = 0)`;
}
