import { eq } from "drizzle-orm";
import { threads } from "./tables.js";

/** Opens the conversation about an offer or a booking, and returns its id. */
export async function openThread(ctx, { organizerId, talentId, title, subject }) {
  const [thread] = await ctx.db
    .insert(threads)
    .values({
      organizerId,
      talentId,
      title,
      subjectType: subject.type,
      subjectId: subject.id,
      activeAt: ctx.clock.now(),
    })
    .returning({ id: threads.id });
  return thread.id;
}

/** An accepted offer's thread carries on as the booking's. */
export async function handThreadTo(ctx, threadId, subject) {
  await ctx.db
    .update(threads)
    .set({ subjectType: subject.type, subjectId: subject.id })
    .where(eq(threads.id, threadId));
}

export async function makeThreadReadOnly(ctx, threadId) {
  await ctx.db.update(threads).set({ readOnly: true }).where(eq(threads.id, threadId));
}
