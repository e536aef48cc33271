import { getTableColumns, sql } from "drizzle-orm";
import { v7 as newId } from "uuid";

let statementCount = 0;
let isBuilding = false;

/** The default of id columns. A statement outlives one call, so it gets a placeholder in place of an id. */
export const defaultId = () => (isBuilding ? sql`${sql.placeholder("$newId")}` : newId());

/** Absent values and booleans stay as they are, so that a query can branch on them. */
const isFixed = (value) => value == null || typeof value === "boolean";

function variantOf({ user }, values, choices) {
  let variant = `${user?.role} ${choices && Object.values(choices)}`;
  for (const [name, value] of Object.entries(values))
    variant += isFixed(value) ? ` ${name}=${value}` : ` ${name}`;
  return variant;
}

function prepareVariant(name, build, { db, user }, values, choices) {
  const { placeholder } = sql;
  const standIn = {
    db,
    user: user && {
      role: user.role,
      id: placeholder("$userId"),
      talentId: placeholder("$talentId"),
    },
    clock: { now: () => placeholder("$now") },
    gateway: { name: placeholder("$gateway") },
  };
  const placeholders = Object.entries(values).map(([key, value]) => [
    key,
    isFixed(value) ? value : placeholder(key),
  ]);
  isBuilding = true;
  try {
    return build(standIn, Object.fromEntries(placeholders), choices).prepare(name);
  } finally {
    isBuilding = false;
  }
}

class Parameters {
  constructor({ user, clock, gateway }, values) {
    this.$userId = user?.id;
    this.$talentId = user?.talentId;
    this.$now = clock?.now();
    this.$gateway = gateway?.name;
    Object.assign(this, values);
  }

  get $newId() {
    return newId();
  }
}

/**
 * Turns `(ctx, values, choices) => query` into a function of the same arguments that runs a prepared
 * statement. The query is built once for each role, set of values present, and `choices` (a few
 * fixed words, such as a sort order). While it is built, values and the ids and time in `ctx` are
 * placeholders: pass them to SQL, and do not compute with them.
 */
export function statement(build) {
  const names = new Map();
  const bySession = new WeakMap();
  return (ctx, values = {}, choices) => {
    const variant = variantOf(ctx, values, choices);
    if (!names.has(variant)) names.set(variant, `statement ${++statementCount}`);
    if (!bySession.has(ctx.db.session)) bySession.set(ctx.db.session, new Map());
    const built = bySession.get(ctx.db.session);
    if (!built.has(variant))
      built.set(variant, prepareVariant(names.get(variant), build, ctx, values, choices));
    return built.get(variant).execute(new Parameters(ctx, values));
  };
}

/** A statement that gives its first row, if any. */
export function firstRow(build) {
  const run = statement(build);
  return async (...call) => (await run(...call))[0];
}

/** Inserts one row into `table`, and gives it back. */
export const insertInto = (table) =>
  firstRow(({ db }, row) => db.insert(table).values(row).returning());

/** Updates the row of `table` that has the given `id`, and gives it back. */
export const updateById = (table) =>
  firstRow(({ db }, { id, ...changes }) =>
    db
      .update(table)
      .set(changes)
      .where(sql`${table.id} = ${id}`)
      .returning(),
  );

const columnsOf = (table) => Object.entries(getTableColumns(table));

/** A whole row of `table`: what `row` leaves out takes its column's default. */
export function withDefaults(table, row) {
  const columns = getTableColumns(table);
  // A copy keeps its layout; an object given this many keys one by one becomes a slow dictionary.
  const whole = { ...columns };
  for (const key in columns)
    whole[key] = row[key] ?? columns[key].defaultFn?.() ?? columns[key].default ?? null;
  return whole;
}

/** Selects whole rows of `table` from a JSON list. */
export function rowsFromJson(table, json) {
  const layout = columnsOf(table).map(([key, column]) => `"${key}" ${column.getSQLType()}`);
  return sql`select * from json_to_recordset(${json}::text::json) as given(${sql.raw(layout.join(", "))})`;
}

/** Inserts any number of rows with one statement. `finish` adds the clauses that follow. */
export function insertAll(table, finish = (insert) => insert) {
  const run = statement(({ db }, { json }) =>
    finish(db.insert(table).select(rowsFromJson(table, json))),
  );
  return (ctx, rows) =>
    run(ctx, { json: JSON.stringify(rows.map((row) => withDefaults(table, row))) });
}
