import { UPLOAD_URL } from "@talent-booking/domain/schemas/talent";
import { and, eq, inArray, isNull, notInArray, or } from "drizzle-orm";
import { newId } from "../platform/columns.js";
import { invalidField } from "../platform/errors.js";
import { uploads } from "../uploads/tables.js";

/** An upload in a gallery is public, so only its uploader can put it there. */
async function showUploads(ctx, talentId, uploadIds) {
  await ctx.db
    .update(uploads)
    .set({ talentId: null })
    .where(and(eq(uploads.talentId, talentId), notInArray(uploads.id, uploadIds)));
  const usable = or(
    eq(uploads.talentId, talentId),
    and(isNull(uploads.talentId), eq(uploads.ownerUserId, ctx.user.id)),
  );
  const shown = await ctx.db
    .update(uploads)
    .set({ talentId })
    .where(and(inArray(uploads.id, uploadIds), usable))
    .returning({ id: uploads.id });
  if (shown.length < uploadIds.length) throw invalidField("media", "unknownUpload");
}

/** The profile columns for a gallery, in the order given. The first photo, made small, stands for the act in lists. */
export async function arrangeGallery(ctx, talentId, items) {
  const uploadIds = items.map(({ url }) => url.match(UPLOAD_URL)?.[1]).filter(Boolean);
  await showUploads(ctx, talentId, [...new Set(uploadIds)]);
  const media = items
    .map((item, position) => ({ order: position, ...item }))
    .sort((a, b) => a.order - b.order)
    .map((item, order) => ({ ...item, id: newId(), order }));
  const portrait = media.find(({ type }) => type === "photo")?.url ?? null;
  return { media, photoUrl: UPLOAD_URL.test(portrait) ? `${portrait}?size=thumbnail` : portrait };
}
