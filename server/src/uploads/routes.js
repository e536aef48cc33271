import multipart from "@fastify/multipart";
import { MAX_PHOTO_BYTES, MAX_PHOTO_MEGABYTES } from "@talent-booking/domain/photos";
import * as z from "zod";
import { authenticate, bearerToken } from "../accounts/guard.js";
import { invalidField, Refusal } from "../platform/errors.js";
import { ok } from "../platform/shapes.js";
import { cleanPhoto } from "./photo.js";
import { readUpload, storeUpload } from "./storage.js";

function refuseUnread(error) {
  throw error.code === "FST_REQ_FILE_TOO_LARGE"
    ? new Refusal(413, "photo_too_large", { max: MAX_PHOTO_MEGABYTES })
    : new Refusal(400, "malformed_request");
}

/** Puts the file in `body`, where the Idempotency-Key's check compares it. */
async function receiveFile(request) {
  const part = request.isMultipart() && (await request.file().catch(refuseUnread));
  if (part?.fieldname !== "file") throw invalidField("file", "required");
  request.body = await part.toBuffer().catch(refuseUnread);
}

export default async function uploadRoutes(app, services) {
  await app.register(multipart, { limits: { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 8 } });

  app.post("/uploads", {
    config: { outsideTransaction: true, rateLimit: { max: 120, seconds: 3600 } },
    schema: {
      summary: "Upload a photo, as the multipart field `file`",
      consumes: ["multipart/form-data"],
      response: ok(z.object({ url: z.string() })),
    },
    preHandler: receiveFile,
    handler: async ({ ctx, body }) => storeUpload(ctx, await cleanPhoto(body)),
  });

  app.get("/uploads/:id", {
    config: { public: true },
    schema: {
      summary: "A photo. One that is in no gallery needs its uploader or a chat member",
      querystring: z.object({ size: z.enum(["full", "thumbnail"]).default("full") }),
    },
    async handler({ ctx, headers, params, query }, reply) {
      const token = bearerToken(headers);
      const viewer = token && (await authenticate(services, token)).user;
      const { talentId, contentType, data } = await readUpload(ctx, params.id, viewer, query.size);
      reply.header("cache-control", talentId ? "public, max-age=86400" : "private, no-store");
      return reply.type(contentType).send(data);
    },
  });
}
