import { DAY } from "@talent-booking/domain/time";
import { and, eq, exists, isNotNull, isNull, notExists, or, sql } from "drizzle-orm";
import { messages, threads } from "../chat/tables.js";
import { transact } from "../platform/context.js";
import { found } from "../platform/errors.js";
import { schedule } from "../platform/jobs.js";
import { firstRow } from "../platform/statements.js";
import { isPartyTo } from "../talent/authority.js";
import { thumbnailOf } from "./photo.js";
import { uploads } from "./tables.js";

/** Long enough for a message that waits on a phone with no connection. */
const UNUSED_LIFE = 7 * DAY;

const urlOf = (id) => `/api/uploads/${id}`;

const nextReview = (ctx) => new Date(+ctx.clock.now() + UNUSED_LIFE);

const messagesCarrying = (ctx, id, condition) =>
  ctx.db
    .select({ id: messages.id })
    .from(messages)
    .innerJoin(threads, eq(threads.id, messages.threadId))
    .where(and(eq(messages.imageUrl, urlOf(id)), condition));

const insertUpload = firstRow(({ db, user, clock }, photo) =>
  db
    .insert(uploads)
    .values({ ...photo, ownerUserId: user.id, createdAt: clock.now() })
    .returning({ id: uploads.id }),
);

export function storeUpload(ctx, photo) {
  return transact(ctx, async (ctx) => {
    const { id } = await insertUpload(ctx, photo);
    await schedule(ctx, { kind: "uploads.review", subjectId: id, runAt: nextReview(ctx) });
    return { url: urlOf(id) };
  });
}

async function addThumbnail(ctx, id, photo) {
  const thumbnail = await thumbnailOf(photo);
  await ctx.db.update(uploads).set({ thumbnail }).where(eq(uploads.id, id));
  return thumbnail;
}

/** A gallery's photo is for anyone. Any other is for its uploader and the chats that it was sent to. */
export async function readUpload(ctx, id, viewer, size) {
  const mayBeSeen = or(
    isNotNull(uploads.talentId),
    viewer && eq(uploads.ownerUserId, viewer.id),
    viewer && exists(messagesCarrying(ctx, id, isPartyTo(viewer, threads))),
  );
  const [upload] = await ctx.db
    .select({
      talentId: uploads.talentId,
      contentType: uploads.contentType,
      data:
        size === "thumbnail"
          ? sql`coalesce(${uploads.thumbnail}, ${uploads.data})`.mapWith(uploads.data)
          : uploads.data,
      hasThumbnail: isNotNull(uploads.thumbnail),
    })
    .from(uploads)
    .where(and(eq(uploads.id, id), mayBeSeen));
  if (found(upload).hasThumbnail || size !== "thumbnail") return upload;
  return { ...upload, data: await addThumbnail(ctx, id, upload.data) };
}

/** Removes an upload that nothing shows. One in a gallery may yet leave it, so it is looked at again. */
export async function removeIfUnused(ctx, id) {
  const isThisUpload = eq(uploads.id, id);
  await ctx.db
    .delete(uploads)
    .where(and(isThisUpload, isNull(uploads.talentId), notExists(messagesCarrying(ctx, id))));
  const isInGallery = await ctx.db.$count(uploads, and(isThisUpload, isNotNull(uploads.talentId)));
  return isInGallery ? nextReview(ctx) : undefined;
}
