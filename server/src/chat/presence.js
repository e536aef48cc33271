import { lt, sql } from "drizzle-orm";
import { publicName } from "../accounts/users.js";
import { userIdsOf } from "../notifications/audience.js";
import { conflict } from "../platform/errors.js";
import { emitTo } from "../platform/realtime.js";
import { firstRow } from "../platform/statements.js";
import { requireThread } from "./membership.js";
import { threadReads } from "./tables.js";

/** Moves the user's mark forward, never back. Gives a row only if it moved. */
const moveReadMark = firstRow(({ db }, { threadId, userId, seq }) =>
  db
    .insert(threadReads)
    .values({ threadId, userId, readSeq: seq })
    .onConflictDoUpdate({
      target: [threadReads.threadId, threadReads.userId],
      set: { readSeq: sql`excluded.read_seq` },
      setWhere: lt(threadReads.readSeq, sql`excluded.read_seq`),
    })
    .returning(),
);

export async function markThreadRead(ctx, { threadId, seq = Infinity }) {
  const thread = await requireThread(ctx, threadId);
  const read = { threadId, userId: ctx.user.id, seq: Math.min(seq, thread.lastSeq) };
  if (await moveReadMark(ctx, read)) emitTo(ctx, await userIdsOf(ctx, thread), "read", read);
  return read;
}

export async function announceTyping(ctx, { threadId }) {
  const thread = await requireThread(ctx, threadId);
  if (thread.readOnly) throw conflict("thread_read_only");
  const typing = { threadId, userId: ctx.user.id, name: publicName(ctx.user) };
  const others = (await userIdsOf(ctx, thread)).filter((id) => id !== ctx.user.id);
  emitTo(ctx, others, "typing", typing);
  return typing;
}
