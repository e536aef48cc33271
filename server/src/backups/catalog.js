// Backups follow the database's own catalog, so a new table cannot be left out of them.
const rowsOf = async (tx, query) => (await tx.execute(query)).rows;

export const listTables = (tx) =>
  rowsOf(
    tx,
    `select c.relname::text as name,
       string_agg(quote_ident(a.attname), ', ') filter (where a.attgenerated = '') as "writableColumns",
       bool_or(a.atttypid = 'bytea'::regtype) as "holdsFiles"
     from pg_class c
     join pg_attribute a on a.attrelid = c.oid and a.attnum > 0 and not a.attisdropped
     where c.relkind = 'r' and c.relnamespace = 'public'::regnamespace
     group by c.relname order by c.relname`,
  );

export const listSequences = (tx) =>
  rowsOf(
    tx,
    `select sequencename::text as name, last_value as value from pg_sequences
     where schemaname = 'public' and last_value is not null`,
  );

export const listForeignKeys = (tx) =>
  rowsOf(
    tx,
    `select conrelid::regclass::text as "table", quote_ident(conname) as name,
       pg_get_constraintdef(oid) as definition
     from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace`,
  );
