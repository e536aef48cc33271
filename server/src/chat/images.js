import { UPLOAD_URL } from "@talent-booking/domain/schemas/talent";
import { and, eq } from "drizzle-orm";
import { invalidField } from "../platform/errors.js";
import { uploads } from "../uploads/tables.js";

/** Sending an image lets the thread read it, so only its uploader may send it. */
export async function requireOwnUpload(ctx, imageUrl) {
  const [, id] = imageUrl.match(UPLOAD_URL) ?? [];
  const isOwn =
    id &&
    (await ctx.db.$count(uploads, and(eq(uploads.id, id), eq(uploads.ownerUserId, ctx.user.id))));
  if (!isOwn) throw invalidField("imageUrl", "unknownUpload");
}
