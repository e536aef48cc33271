import { resolve } from "node:path";
import { pathToFileURL } from "node:url";
import pTimeout from "p-timeout";
import { invalidField, Refusal } from "../platform/errors.js";
import { createTestGateway } from "./testGateway.js";

const ANSWER_WITHIN_MS = 10_000;

/** The built-in gateway, or the one that an operator's module makes with its default export. */
export async function loadGateway(settings, db) {
  if (settings.gateway === "test") return createTestGateway(db);
  const { default: createGateway } = await import(pathToFileURL(resolve(settings.gateway)));
  const gateway = await createGateway();
  if (!gateway.name || gateway.name === "test")
    throw new Error('A gateway module needs a name other than "test".');
  return gateway;
}

/** Money is only ever settled through the gateway that took it, so test money never becomes real. */
export function gatewayNamed(ctx, name) {
  if (name === ctx.gateway.name) return ctx.gateway;
  if (name === "test") return createTestGateway(ctx.database.db);
  throw new Error(`This money was taken through the gateway "${name}", which is not configured.`);
}

const inTime = (call) => pTimeout(Promise.resolve(call), { milliseconds: ANSWER_WITHIN_MS });

export const lookUp = (gateway, key) => inTime(gateway.lookup(key));

/**
 * The outcome of a keyed operation. It asks about the key first, since an earlier try may have
 * gone through unanswered. With no answer it throws: that is not a failure.
 */
export async function carryOut(gateway, operation, order) {
  const known = await lookUp(gateway, order.key);
  const outcome = known?.status === "succeeded" ? known : await inTime(gateway[operation](order));
  if (!["succeeded", "failed"].includes(outcome?.status))
    throw new Error(`The gateway has no outcome yet for ${order.key}.`);
  return outcome;
}

/** Trades a typed card or account number for the columns that we may store. */
export async function tokenize(ctx, operation, field, typed) {
  const { gateway } = ctx;
  const saved = await inTime(gateway[operation](typed.replace(/[\s-]/g, ""))).catch(() => {
    throw new Refusal(503, "gateway_unavailable");
  });
  if (!saved) throw invalidField(field, gateway.isTest ? `${field}NotForTests` : "numberRefused");
  return {
    gateway: gateway.name,
    token: saved.token,
    last4: saved.last4,
    createdAt: ctx.clock.now(),
  };
}
