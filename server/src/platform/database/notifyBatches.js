import { setTimeout as sleep } from "node:timers/promises";

const REST_MS = 10;

const NOTIFY_ALL =
  "select pg_notify(channel, payload) from unnest($1::text[], $2::text[]) as event(channel, payload)";

/**
 * A `query` function for the socket adapter, which sends one NOTIFY for each event. A lone event goes
 * at once. Those close behind it go together, in order, since each round trip costs a commit.
 */
export function queryWithBatchedNotify(pool) {
  let waiting = [];
  let sending;
  let rested = Promise.resolve();
  const rest = () => sleep(REST_MS);

  function sendWaiting() {
    const events = waiting;
    waiting = [];
    return pool.query(NOTIFY_ALL, [
      events.map(([channel]) => channel),
      events.map(([, payload]) => payload),
    ]);
  }

  return (text, values) => {
    if (!text.startsWith("SELECT pg_notify")) return pool.query(text, values);
    if (waiting.push(values) === 1) {
      sending = rested.then(sendWaiting);
      rested = sending.then(rest, rest);
    }
    return sending;
  };
}
