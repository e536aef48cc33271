import { createHmac } from "node:crypto";
import { DAY, HOUR } from "@talent-booking/domain/time";
import { and, eq, gt, lte } from "drizzle-orm";
import { transact } from "./context.js";
import { conflict, invalidField } from "./errors.js";
import { firstRow, statement } from "./statements.js";
import { idempotencyKeys } from "./tables.js";

const MAX_KEY_LENGTH = 255;

function describeRequest({ ctx, headers, url, body }) {
  const key = headers["idempotency-key"];
  if (key.length > MAX_KEY_LENGTH)
    throw invalidField("Idempotency-Key", "tooLong", { max: MAX_KEY_LENGTH });
  // Keyed, because a body can hold a card number, which a plain hash would give away.
  const digest = (data) => createHmac("sha256", ctx.secret).update(data).digest("base64url");
  return {
    userId: ctx.user.id,
    fingerprint: digest(`${url} ${key}`),
    bodyHash: digest(Buffer.isBuffer(body) ? body : JSON.stringify(body ?? {})),
    expiresAt: new Date(+ctx.clock.now() + DAY),
  };
}

const rowOf = ({ userId, fingerprint }) =>
  and(eq(idempotencyKeys.userId, userId), eq(idempotencyKeys.fingerprint, fingerprint));

/** Inserts the key, or takes over an expired one. A twin request waits here until ours commits. */
const claim = firstRow(({ db, clock }, row) =>
  db
    .insert(idempotencyKeys)
    .values(row)
    .onConflictDoUpdate({
      target: [idempotencyKeys.userId, idempotencyKeys.fingerprint],
      set: { answer: null, ...row },
      setWhere: lte(idempotencyKeys.expiresAt, clock.now()),
    })
    .returning({ userId: idempotencyKeys.userId }),
);

const storeAnswer = statement(({ db }, { answer, ...row }) =>
  db.update(idempotencyKeys).set({ answer }).where(rowOf(row)),
);

const findLive = firstRow(({ db, clock }, row) =>
  db
    .select()
    .from(idempotencyKeys)
    .where(and(rowOf(row), gt(idempotencyKeys.expiresAt, clock.now()))),
);

async function firstAnswer(ctx, row) {
  const first = await findLive(ctx, row);
  if (first && first.bodyHash !== row.bodyHash) throw conflict("key_reused");
  return first?.answer;
}

/**
 * An onRoute hook that gives signed-in POSTs their Idempotency-Key. The command and its stored
 * answer commit together. A route marked `outsideTransaction`, such as one that calls the gateway,
 * stores its answer afterwards, and finds the request's identity in `ctx.requestKey`.
 */
export const replayRepeatedPosts = (requireStillEntitled) => (route) => {
  if (route.method !== "POST" || route.config?.public) return;
  const { handler } = route;

  route.handler = async function handleOnce(request, reply) {
    if (!request.headers["idempotency-key"]) return handler(request, reply);
    const { ctx } = request;
    const row = describeRequest(request);

    async function execute(commandCtx) {
      request.ctx = { ...commandCtx, requestKey: row.fingerprint + row.bodyHash };
      return reply.serialize(await handler(request, reply));
    }

    async function replay(replayCtx) {
      const json = await firstAnswer(replayCtx, row);
      if (json) await requireStillEntitled(replayCtx, json);
      return json;
    }

    async function atomically(txCtx) {
      if (!(await claim(txCtx, row))) return replay(txCtx);
      const answer = await execute(txCtx);
      await storeAnswer(txCtx, { ...row, answer });
      return answer;
    }

    async function thenRemember() {
      const answer = await execute(ctx);
      await claim(ctx, { ...row, answer });
      return answer;
    }

    const json = route.config?.outsideTransaction
      ? ((await replay(ctx)) ?? (await thenRemember()))
      : await transact(ctx, atomically);
    reply.type("application/json; charset=utf-8");
    return json;
  };
};

export async function forgetExpiredKeys(ctx) {
  await ctx.db.delete(idempotencyKeys).where(lte(idempotencyKeys.expiresAt, ctx.clock.now()));
  return new Date(+ctx.clock.now() + HOUR);
}
