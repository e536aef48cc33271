const NOTIFY_ALL =
  "select pg_notify(channel, payload) from unnest($1::text[], $2::text[]) as event(channel, payload)";

/**
 * A `query` function for the socket adapter, which sends one NOTIFY for each event. Those that
 * arrive during a round trip go together in the next, in order, so a busy server builds no backlog.
 */
export function queryWithBatchedNotify(pool) {
  let waiting = [];
  let sending = Promise.resolve();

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
    if (waiting.push(values) === 1) sending = sending.then(sendWaiting, sendWaiting);
    return sending;
  };
}
