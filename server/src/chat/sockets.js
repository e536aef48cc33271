import { newMessageSchema, readSchema, typingSchema } from "@talent-booking/domain/schemas/chat";
import { findActiveUser } from "../accounts/users.js";
import { contextFor } from "../platform/context.js";
import { describeRefusal, found, parseInput, Refusal } from "../platform/errors.js";
import { throttle } from "../platform/rateLimits.js";
import { announceTyping, markThreadRead } from "./presence.js";
import { sendMessage } from "./sending.js";

export const EVENTS_PER_MINUTE = 1200;
const MAX_WAITING_EVENTS = 1000;

const EVENTS = {
  "message:send": [newMessageSchema, sendMessage],
  typing: [typingSchema, announceTyping],
  read: [readSchema, markThreadRead],
};

export default function chatSocket(socket, ctx) {
  let previous = Promise.resolve();
  let waiting = 0;

  async function handle(event, payload) {
    const [schema, command] = EVENTS[event];
    await throttle(ctx, { name: event, max: EVENTS_PER_MINUTE, seconds: 60 }, ctx.user.id);
    // A socket may be opened before its user has chosen a role.
    if (!ctx.user.role) ctx = contextFor(ctx, found(await findActiveUser(ctx, ctx.user.id)));
    return command(ctx, parseInput(schema, payload));
  }

  // One at a time, so that messages are stored in the order in which they were sent.
  async function inTurn(event, payload) {
    if (waiting >= MAX_WAITING_EVENTS) throw new Refusal(429, "too_fast");
    waiting++;
    const answer = previous.then(() => handle(event, payload)).finally(() => waiting--);
    previous = answer.catch(() => {});
    return answer;
  }

  function describe(error) {
    if (error instanceof Refusal) return { error: describeRefusal(error, ctx.t) };
    ctx.log.error({ err: error }, "socket event failed");
    return describe(new Refusal(500, "server_fault"));
  }

  for (const event of Object.keys(EVENTS)) {
    socket.on(event, async (...received) => {
      const acknowledge = typeof received.at(-1) === "function" ? received.pop() : undefined;
      const answer = await inTurn(event, received[0]).catch(describe);
      acknowledge?.(answer);
    });
  }
}
