import { eq } from "drizzle-orm";
import { notify } from "../notifications/notify.js";
import { schedule } from "../platform/jobs.js";
import { talents } from "../talent/tables.js";
import { threadReads, threads } from "./tables.js";

// Long enough that someone who is reading along is not notified as well.
export const NOTIFY_AFTER_MS = 20_000;

const quietFrom = (activeAt) => new Date(+activeAt + NOTIFY_AFTER_MS);

/** Called with the thread as it was before a new message. A thread that was busy has its job already. */
export async function watchForUnread(ctx, { id, lastSeq, activeAt }) {
  const now = ctx.clock.now();
  if (lastSeq > 0 && now < quietFrom(activeAt)) return;
  await schedule(ctx, { kind: "chat.unread", subjectId: id, runAt: quietFrom(now) });
}

/** Once a thread is quiet, tells a side that is behind. An act and its agent read for each other. */
export async function notifyUnread(ctx, threadId) {
  const [{ thread, act }] = await ctx.db
    .select({ thread: threads, act: talents.stageName })
    .from(threads)
    .innerJoin(talents, eq(talents.id, threads.talentId))
    .where(eq(threads.id, threadId));
  if (ctx.clock.now() < quietFrom(thread.activeAt)) return quietFrom(thread.activeAt);

  const marks = await ctx.db.select().from(threadReads).where(eq(threadReads.threadId, threadId));
  const { organizerId, talentId, title, lastSeq } = thread;

  const notices = [{ organizerId }, { talentId }].flatMap((to) => {
    const sideMarks = marks.filter(
      ({ userId }) => (userId === organizerId) === "organizerId" in to,
    );
    const readSeq = Math.max(0, ...sideMarks.map((mark) => mark.readSeq));
    if (readSeq >= lastSeq) return [];
    const subject = { type: "thread", id: threadId };
    return { to, kind: "chat.unread", subject, values: { title, act }, once: `after ${readSeq}` };
  });
  return notify(ctx, ...notices);
}
