import { migrate } from "drizzle-orm/node-postgres/migrator";
import pg from "pg";
import { OperatorError } from "../settings.js";
import { handleOn, handleOnConnection, migrations } from "./schema.js";

const MIGRATION_LOCK = 7_410_001;

// What processes share only while they run. It is not worth migrating or backing up.
const RUNTIME_TABLES = `
  create schema if not exists runtime;
  create unlogged table if not exists runtime.rate_limits (
    key varchar(255) primary key, points integer not null default 0, expire bigint);
  create unlogged table if not exists runtime.socket_attachments (
    id bigserial primary key, created_at timestamptz default now(), payload bytea)`;

// A lost connection already fails the query that was using it, and the pool then opens another.
const ignoreLostConnection = () => {};

export function createPool(connectionString, max) {
  const pool = new pg.Pool({
    connectionString,
    max,
    options: "-c timezone=UTC -c jit=off -c idle_in_transaction_session_timeout=60s",
    application_name: "talent-booking",
    connectionTimeoutMillis: 10_000,
    idleTimeoutMillis: 300_000,
    keepAlive: true,
  });
  pool.on("error", ignoreLostConnection);
  pool.on("connect", (client) => client.on("error", ignoreLostConnection));
  return pool;
}

async function migrateInTurn(pool) {
  const client = await pool.connect().catch(({ message, code }) => {
    throw new OperatorError(`DATABASE_URL: cannot connect to PostgreSQL: ${message || code}`);
  });
  try {
    await client.query("select pg_advisory_lock($1)", [MIGRATION_LOCK]);
    await migrate(handleOn(client), migrations);
    await client.query(RUNTIME_TABLES);
  } finally {
    // Ending the session also frees the lock.
    client.release(true);
  }
}

// Drizzle's own version never returns a connection whose BEGIN failed, so each restart of
// PostgreSQL would shrink the pool until nothing was left.
function transactionsOn(pool) {
  const handles = new WeakMap();
  return async (work, config) => {
    const client = await pool.connect();
    try {
      if (!handles.has(client)) handles.set(client, handleOnConnection(client));
      return await handles.get(client).transaction(work, config);
    } finally {
      client.release();
    }
  };
}

export async function openPostgres(url, poolSize) {
  const pool = createPool(url, poolSize);
  try {
    await migrateInTurn(pool);
  } catch (error) {
    await pool.end();
    throw error;
  }
  const db = handleOn(pool);
  db.transaction = transactionsOn(pool);
  return { db, engine: "postgres", pool, url, close: () => pool.end() };
}
