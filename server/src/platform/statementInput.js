import { sql } from "drizzle-orm";

/**
 * A placeholder whose value the planner cannot see. PostgreSQL then settles on one plan for the
 * statement; otherwise it plans every call again, which costs more than running it.
 */
export const given = (name, type) => sql`(select ${sql.placeholder(name)}::${sql.raw(type)})`;

/** A JSON list passed as the placeholder `name`: `rows` goes in FROM, and the rest are its columns. */
export function givenRows(name, types) {
  const fields = Object.entries(types);
  const definition = fields.map(([field, type]) => `"${field}" ${type}`).join(", ");
  return {
    rows: sql`json_to_recordset(${given(name, "text")}::json) as ${sql.raw(`${name}(${definition})`)}`,
    ...Object.fromEntries(fields.map(([field]) => [field, sql.raw(`${name}."${field}"`)])),
  };
}
