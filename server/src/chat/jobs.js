import { eq } from "drizzle-orm";
import { notify } from "../notifications/notify.js";
import { talents } from "../talent/tables.js";
import { threadReads, threads } from "./tables.js";

/** Tells a side that is behind, once until it reads on. An act and its agent read for each other. */
async function notifyUnread(ctx, threadId) {
  const [{ thread, act }] = await ctx.db
    .select({ thread: threads, act: talents.stageName })
    .from(threads)
    .innerJoin(talents, eq(talents.id, threads.talentId))
    .where(eq(threads.id, threadId));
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
  await notify(ctx, ...notices);
}

export default { "chat.unread": notifyUnread };
