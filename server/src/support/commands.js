import { and, eq } from "drizzle-orm";
import { visibleBookings } from "../bookings/state.js";
import { bookings } from "../bookings/tables.js";
import { announce, notify } from "../notifications/notify.js";
import { transact } from "../platform/context.js";
import { found } from "../platform/errors.js";
import { getConversation, isStaff } from "./queries.js";
import { conversations, supportMessages } from "./tables.js";

const TOPIC_LENGTH = 80;

function topicOf(text) {
  const characters = [...text.replace(/\s+/g, " ")];
  const topic = characters.slice(0, TOPIC_LENGTH).join("");
  return characters.length > TOPIC_LENGTH ? `${topic}…` : topic;
}

const setStatus = (ctx, id, status) =>
  ctx.db
    .update(conversations)
    .set({ status, activeAt: ctx.clock.now() })
    .where(eq(conversations.id, id));

/** Staff's message answers a conversation; the user's puts it back in the queue, closed or not. */
export function addSupportMessage(ctx, conversationId, { text }) {
  return transact(ctx, async (ctx) => {
    const { userId, topic } = await getConversation(ctx, conversationId);
    const fromStaff = isStaff(ctx.user);
    const [message] = await ctx.db
      .insert(supportMessages)
      .values({ conversationId, senderId: ctx.user.id, fromStaff, text, sentAt: ctx.clock.now() })
      .returning();
    await setStatus(ctx, conversationId, fromStaff ? "answered" : "waiting");
    // The actor is never notified, so the user's own message only refreshes their other devices.
    await notify(ctx, {
      to: { userId },
      kind: "support.answered",
      subject: { type: "help", id: conversationId },
      values: { topic },
    });
    return message;
  });
}

export function openConversation(ctx, { text, bookingId }) {
  return transact(ctx, async (ctx) => {
    if (bookingId) {
      found(
        await ctx.db.$count(bookings, and(eq(bookings.id, bookingId), visibleBookings(ctx.user))),
      );
    }
    const [{ id }] = await ctx.db
      .insert(conversations)
      .values({
        userId: ctx.user.id,
        bookingId,
        topic: topicOf(text),
        status: "waiting",
        activeAt: ctx.clock.now(),
      })
      .returning();
    await addSupportMessage(ctx, id, { text });
    return getConversation(ctx, id);
  });
}

export async function closeConversation(ctx, id) {
  const { userId } = await getConversation(ctx, id);
  await setStatus(ctx, id, "closed");
  await announce(ctx, { userId });
}
