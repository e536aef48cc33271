import { insertInto, updateById } from "../platform/statements.js";
import { threads } from "./tables.js";

const insertThread = insertInto(threads);
const updateThread = updateById(threads);

/** Opens the conversation about an offer or a booking, and returns its id. */
export async function openThread(ctx, { organizerId, talentId, title, subject }) {
  const thread = await insertThread(ctx, {
    organizerId,
    talentId,
    title,
    subjectType: subject.type,
    subjectId: subject.id,
    activeAt: ctx.clock.now(),
  });
  return thread.id;
}

/** An accepted offer's thread carries on as the booking's. */
export const handThreadTo = (ctx, id, subject) =>
  updateThread(ctx, { id, subjectType: subject.type, subjectId: subject.id });

export const makeThreadReadOnly = (ctx, id) => updateThread(ctx, { id, readOnly: true });
