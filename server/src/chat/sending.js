import { and, eq, not, notExists, sql } from "drizzle-orm";
import { publicName } from "../accounts/users.js";
import { userIdsOf } from "../notifications/audience.js";
import { newId } from "../platform/columns.js";
import { conflict } from "../platform/errors.js";
import { emitTo } from "../platform/realtime.js";
import { firstRow } from "../platform/statements.js";
import { isPartyTo } from "../talent/authority.js";
import { requireOwnUpload } from "./images.js";
import { requireThread } from "./membership.js";
import { selectMessages } from "./queries.js";
import { watchForUnread } from "./reminders.js";
import { messageShape } from "./shapes.js";
import { messages, threadReads, threads } from "./tables.js";

const sentAs = (user, clientTempId) =>
  and(eq(messages.senderId, user.id), eq(messages.clientTempId, clientTempId));

const findSent = firstRow((ctx, { clientTempId }) =>
  selectMessages(ctx).where(sentAs(ctx.user, clientTempId)),
);

/**
 * Numbers and stores a message in one statement, unless it is a repeat or the thread is not open
 * to this user. Gives its number, and the thread as it was before.
 */
const store = firstRow(({ db, user }, { id, threadId, clientTempId, text, imageUrl, sentAt }) => {
  const isNew = notExists(
    db.select({ id: messages.id }).from(messages).where(sentAs(user, clientTempId)),
  );
  const numbered = db.$with("numbered").as(
    db
      .update(threads)
      .set({ lastSeq: sql`${threads.lastSeq} + 1`, activeAt: sentAt })
      .where(and(eq(threads.id, threadId), isPartyTo(user, threads), not(threads.readOnly), isNew))
      .returning({ seq: sql`${threads.lastSeq}`.mapWith(Number).as("seq") }),
  );
  const stored = db.$with("stored", {}).as(sql`
    insert into ${messages} (id, thread_id, seq, sender_id, client_temp_id, text, image_url, sent_at)
    select ${id}, ${threadId}, seq, ${user.id}, ${clientTempId}, ${text}, ${imageUrl}, ${sentAt} from numbered`);
  // The sender's mark follows only if they were up to date: a message written offline says nothing
  // about having read what arrived meanwhile.
  const marked = db.$with("marked", {}).as(sql`
    insert into ${threadReads} (thread_id, user_id, read_seq)
    select ${threadId}, ${user.id}, case seq when 1 then 1 else 0 end from numbered
    on conflict (thread_id, user_id) do update set read_seq = (select seq from numbered)
    where ${threadReads.readSeq} = (select seq - 1 from numbered)`);
  return db
    .with(numbered, stored, marked)
    .select({ seq: numbered.seq, thread: threads })
    .from(numbered)
    .innerJoin(threads, eq(threads.id, threadId));
});

function ignoreRacingRepeat(error) {
  if (error.cause?.constraint !== "messages_sent_once") throw error;
}

async function answerUnstored(ctx, { threadId, clientTempId }) {
  await requireThread(ctx, threadId);
  const first = await findSent(ctx, { clientTempId });
  if (!first) throw conflict("thread_read_only");
  return messageShape.parse(first);
}

/** Stores and broadcasts a message. A repeated `clientTempId` gets the first one back. */
export async function sendMessage(ctx, { imageUrl = null, ...draft }) {
  if (imageUrl) await requireOwnUpload(ctx, imageUrl);
  const fields = { ...draft, id: newId(), imageUrl, sentAt: ctx.clock.now() };
  const stored = await store(ctx, fields).catch(ignoreRacingRepeat);
  if (!stored) return answerUnstored(ctx, draft);

  const { seq, thread } = stored;
  const message = {
    ...fields,
    seq,
    senderId: ctx.user.id,
    senderName: publicName(ctx.user),
    readBy: [],
  };
  emitTo(ctx, await userIdsOf(ctx, thread), "message:new", message);
  await watchForUnread(ctx, thread);
  return message;
}
