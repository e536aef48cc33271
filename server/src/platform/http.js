import { id } from "@talent-booking/domain/schemas/fields";
import * as z from "zod";
import { describeRefusal, errorShape, notFound, parseInput, Refusal } from "./errors.js";
import { translatorFor } from "./i18n.js";
import { refuseDeepNesting } from "./nesting.js";

const FRAMEWORK_CODES = {
  400: "malformed_request",
  404: "not_found",
  413: "too_large",
  415: "unsupported_type",
  429: "too_fast",
};

const errorAnswer = z.object({ error: errorShape });

function asRefusal(error) {
  if (error instanceof Refusal) return error;
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new Refusal(error.statusCode, FRAMEWORK_CODES[error.statusCode] ?? "malformed_request");
  }
  return new Refusal(500, "server_fault");
}

export function answerError(error, request, reply) {
  const refusal = asRefusal(error);
  if (refusal.status === 500) request.log.error({ err: error, req: request }, "request failed");
  reply
    .code(refusal.status)
    .send({ error: describeRefusal(refusal, request.ctx?.t ?? translatorFor("en")) });
}

function compileValidator({ schema, httpPart }) {
  return (input) => {
    try {
      return { value: parseInput(schema, input ?? {}) };
    } catch (error) {
      // No record has a malformed id.
      return { error: httpPart === "params" ? notFound() : error };
    }
  };
}

/** Validation by zod, answers filtered through their shapes, and one form of error. */
export function useHttpConventions(app) {
  app.setValidatorCompiler(compileValidator);
  app.setSerializerCompiler(
    ({ schema }) =>
      (answer) =>
        JSON.stringify(schema.parse(answer)),
  );
  app.setErrorHandler(answerError);
  app.addHook("preValidation", refuseDeepNesting);

  // Many clients label a POST as JSON even when it has no body.
  const parseJson = app.getDefaultJsonParser("error", "error");
  app.addContentTypeParser("application/json", { parseAs: "string" }, (request, body, done) =>
    parseJson(request, body || "{}", done),
  );

  app.setNotFoundHandler((request, reply) => {
    const isPage = ["GET", "HEAD"].includes(request.method) && !/^\/api(\/|\?|$)/.test(request.url);
    if (isPage && reply.sendAppShell) return reply.sendAppShell();
    throw notFound();
  });
}

/** An onRoute hook: parameters named `id` or `…Id` are ids, and any route can answer with an error. */
export const completeSchema = (feature) => (route) => {
  const names = [...route.url.matchAll(/:(\w+)/g)].map(([, name]) => name);
  const params = Object.fromEntries(
    names.map((name) => [name, /(^i|I)d$/.test(name) ? id : z.string().regex(/^[^\0]+$/)]),
  );
  route.schema = {
    tags: [feature],
    ...(names.length > 0 && { params: z.object(params) }),
    ...(route.config?.public && { security: [] }),
    ...route.schema,
    response: { ...route.schema?.response, "4xx": errorAnswer },
  };
};
