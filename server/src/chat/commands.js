import { and, eq, lt } from "drizzle-orm";
import { publicName } from "../accounts/users.js";
import { transact } from "../platform/context.js";
import { conflict } from "../platform/errors.js";
import { schedule } from "../platform/jobs.js";
import { emitTo } from "../platform/realtime.js";
import { requireOwnUpload } from "./images.js";
import { memberIdsOf, requireThread } from "./membership.js";
import { selectMessages } from "./queries.js";
import { messageShape } from "./shapes.js";
import { messages, threadReads, threads } from "./tables.js";

// Long enough that someone who is reading along is not notified as well.
export const NOTIFY_AFTER_MS = 20_000;

async function findSent(ctx, clientTempId) {
  const [message] = await selectMessages(ctx).where(
    and(eq(messages.senderId, ctx.user.id), eq(messages.clientTempId, clientTempId)),
  );
  return message && messageShape.parse(message);
}

/** Moves the user's mark forward, never back, and says whether it moved. */
async function moveReadMark(ctx, threadId, readSeq) {
  const moved = await ctx.db
    .insert(threadReads)
    .values({ threadId, userId: ctx.user.id, readSeq })
    .onConflictDoUpdate({
      target: [threadReads.threadId, threadReads.userId],
      set: { readSeq },
      setWhere: lt(threadReads.readSeq, readSeq),
    })
    .returning({ readSeq: threadReads.readSeq });
  return moved.length > 0;
}

/** A message written offline says nothing about having read what arrived meanwhile. */
async function readOwnMessage(ctx, { threadId, seq }) {
  if (seq === 1) return moveReadMark(ctx, threadId, seq);
  return ctx.db
    .update(threadReads)
    .set({ readSeq: seq })
    .where(
      and(
        eq(threadReads.threadId, threadId),
        eq(threadReads.userId, ctx.user.id),
        eq(threadReads.readSeq, seq - 1),
      ),
    );
}

/** Stores and broadcasts a message. A repeated `clientTempId` gets the first one back. */
export function sendMessage(ctx, draft) {
  return transact(ctx, async (ctx) => {
    const thread = await requireThread(ctx, draft.threadId, { lock: true });
    if (thread.readOnly) {
      const repeated = await findSent(ctx, draft.clientTempId);
      if (!repeated) throw conflict("thread_read_only");
      return repeated;
    }
    if (draft.imageUrl) await requireOwnUpload(ctx, draft.imageUrl);

    const sentAt = ctx.clock.now();
    const [stored] = await ctx.db
      .insert(messages)
      .values({ ...draft, seq: thread.lastSeq + 1, senderId: ctx.user.id, sentAt })
      .onConflictDoNothing({ target: [messages.senderId, messages.clientTempId] })
      .returning();
    if (!stored) return findSent(ctx, draft.clientTempId);

    await ctx.db
      .update(threads)
      .set({ lastSeq: stored.seq, activeAt: sentAt })
      .where(eq(threads.id, thread.id));
    await readOwnMessage(ctx, stored);
    const runAt = new Date(+sentAt + NOTIFY_AFTER_MS);
    await schedule(ctx, { kind: "chat.unread", subjectId: thread.id, runAt });

    const message = messageShape.parse({ ...stored, senderName: publicName(ctx.user), readBy: [] });
    emitTo(ctx, await memberIdsOf(ctx, thread), "message:new", message);
    return message;
  });
}

export async function markThreadRead(ctx, { threadId, seq = Infinity }) {
  const thread = await requireThread(ctx, threadId);
  const read = { threadId, userId: ctx.user.id, seq: Math.min(seq, thread.lastSeq) };
  if (await moveReadMark(ctx, threadId, read.seq)) {
    emitTo(ctx, await memberIdsOf(ctx, thread), "read", read);
  }
  return read;
}

export async function announceTyping(ctx, { threadId }) {
  const thread = await requireThread(ctx, threadId);
  if (thread.readOnly) throw conflict("thread_read_only");
  const typing = { threadId, userId: ctx.user.id, name: publicName(ctx.user) };
  const others = (await memberIdsOf(ctx, thread)).filter((id) => id !== ctx.user.id);
  emitTo(ctx, others, "typing", typing);
  return typing;
}
