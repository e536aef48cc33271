import { MINUTE } from "@talent-booking/domain/time";
import pTimeout from "p-timeout";
import { io } from "socket.io-client";
import { clientFor } from "../../src/demo/client.js";
import { dealsOf } from "../../src/demo/deals.js";
import { peopleOf } from "../../src/demo/people.js";
import { systemClock } from "../../src/platform/clock.js";

const RENEW_AFTER_MS = 10 * MINUTE;
// A server that is killed in the middle of a handshake can leave a client with no event at all.
const ANSWER_WITHIN = { milliseconds: 30_000 };

/** One request to the server at `origin`, answered in the form that Fastify's `inject` has. */
export async function sendOverHttp(origin, { method, url, payload, headers }) {
  const isJson = payload !== undefined && !(payload instanceof FormData);
  const answered = fetch(origin + url, {
    method: method.toUpperCase(),
    headers: { ...(isJson && { "content-type": "application/json" }), ...headers },
    body: isJson ? JSON.stringify(payload) : payload,
  });
  const response = await pTimeout(answered, ANSWER_WITHIN);
  const rawPayload = Buffer.from(await response.arrayBuffer());
  return {
    statusCode: response.status,
    headers: Object.fromEntries(response.headers),
    rawPayload,
    body: rawPayload.toString(),
    json: () => JSON.parse(rawPayload),
  };
}

/**
 * The usual people and deals, played against a server in another process. `originNow` is asked
 * before every request, so the same people can follow a marketplace from one server to the next.
 */
export function remoteMarketplace(
  originNow,
  send = (request) => sendOverHttp(originNow(), request),
) {
  const sessions = new Map();
  const sockets = [];

  async function sendAndKeepSession(request) {
    const response = await send(request);
    if (request.url.startsWith("/api/auth/") && response.statusCode < 300) {
      const { token, refreshToken, user } = response.json();
      sessions.set(user.id, { token, refreshToken, since: Date.now() });
    }
    return response;
  }

  function tokenOf(userId) {
    const session = sessions.get(userId);
    if (Date.now() - session.since > RENEW_AFTER_MS) {
      session.renewal ??= signedOut.post("/auth/refresh", { refreshToken: session.refreshToken });
    }
    return session.token;
  }

  const server = {
    app: { inject: sendAndKeepSession },
    ctx: { clock: systemClock, tokens: { issueAccess: tokenOf } },
  };
  const signedOut = clientFor(server);

  return {
    ...peopleOf(server),
    ...dealsOf(server),
    signedOut,
    tokenOf,

    connect(person, origin = originNow()) {
      const auth = { token: tokenOf(person.id) };
      const options = { transports: ["websocket"], auth, reconnection: false, forceNew: true };
      const socket = io(origin, options);
      sockets.push(socket);
      const connected = new Promise((resolve, reject) => {
        socket.once("connect", () => resolve(socket)).once("connect_error", reject);
      });
      return pTimeout(connected, ANSWER_WITHIN);
    },

    disconnectAll() {
      for (const socket of sockets.splice(0)) socket.close();
    },
  };
}

/** The fields of a gig that starts soon enough to wait for, since a real server's clock is its own. */
export function startingIn(seconds) {
  const startAt = new Date(Date.now() + seconds * 1000);
  return { startAt, bidDeadline: startAt, endAt: new Date(+startAt + 60 * MINUTE) };
}
