import { UPLOAD_URL } from "@talent-booking/domain/schemas/talent";
import { and, eq, sql } from "drizzle-orm";
import { invalidField } from "../platform/errors.js";
import { isPartyTo } from "../talent/authority.js";
import { uploads } from "../uploads/tables.js";
import { messages, threads } from "./tables.js";

/** Sending an image lets the thread read it, so only its uploader may send it. */
export async function requireOwnUpload(ctx, imageUrl) {
  const [, id] = imageUrl.match(UPLOAD_URL) ?? [];
  const isOwn =
    id &&
    (await ctx.db.$count(uploads, and(eq(uploads.id, id), eq(uploads.ownerUserId, ctx.user.id))));
  if (!isOwn) throw invalidField("imageUrl", "unknownUpload");
}

/** Whether this image was sent in a thread that the user is in now. */
export async function isInThreadOf(ctx, imageUrl) {
  const rows = await ctx.db
    .select({ id: messages.id })
    .from(messages)
    .innerJoin(threads, eq(threads.id, messages.threadId))
    .where(and(eq(messages.imageUrl, imageUrl), isPartyTo(ctx.user, threads)))
    .limit(1);
  return rows.length > 0;
}

export const isInAMessage = (uploadIdColumn) =>
  sql`exists (select from ${messages} where ${messages.imageUrl} = '/api/uploads/' || ${uploadIdColumn})`;
