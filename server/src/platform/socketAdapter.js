import { createAdapter } from "@socket.io/postgres-adapter";
import pg from "pg";
import { queryWithBatchedNotify } from "./database/notifyBatches.js";
import { createPool } from "./database/postgres.js";

/** Lets an event emitted in one process reach sockets in the others. Answers how to stop. */
export function attachSocketAdapter(io, { engine, url }) {
  if (engine !== "postgres") return async () => {};

  // One connection keeps events in order, and apart from the pool that requests wait for.
  const publisher = createPool(url, 1);
  let listener;
  let closed = false;

  async function openListener() {
    if (closed) return new Promise(() => {});
    const isReconnection = Boolean(listener);
    const client = new pg.Client(publisher.options);
    listener = client;
    // The adapter reconnects on the "end" that follows every error.
    client.on("error", () => {});
    client.release = () => client.end();
    await client.connect();
    // Events were missed in between. Clients that lose their connection return and catch up.
    if (isReconnection) for (const socket of io.sockets.sockets.values()) socket.conn.close();
    return client;
  }

  const connections = { connect: openListener, query: queryWithBatchedNotify(publisher) };
  io.adapter(createAdapter(connections, { tableName: "runtime.socket_attachments" }));

  return async () => {
    closed = true;
    io.sockets.adapter.close();
    await listener.removeAllListeners("end").end();
    await publisher.end();
  };
}
