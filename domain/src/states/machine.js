/**
 * A state machine is a table of rows `{ action, from, to, by, unless }`. `by` lists the actors:
 * "organizer", "talent", "support" or "system". A row with no `to` keeps the status.
 * `unless(record, now, actor)` returns the code of a refusal, or nothing.
 */

/** Answers `{ to }`, or `{ refusal }`: "not_allowed", "wrong_state" or a guard's code. */
export function decide(table, action, record, actor, now) {
  const rows = table.filter((row) => row.action === action && row.by.includes(actor));
  if (rows.length === 0) return { refusal: "not_allowed" };
  const row = rows.find(({ from }) => from.includes(record.status));
  if (!row) return { refusal: "wrong_state" };
  const refusal = row.unless?.(record, now, actor);
  return refusal ? { refusal } : { to: row.to ?? record.status };
}

/** What `actor` may do to the record now. Buttons derive from this. */
export const allowedActions = (table, record, actor, now) =>
  table
    .filter(
      (row) =>
        row.by.includes(actor) &&
        row.from.includes(record.status) &&
        !row.unless?.(record, now, actor),
    )
    .map((row) => row.action);
