import { ok } from "./shapes.js";

/**
 * For routes that run `(ctx, id, body)` on one record and answer with that record, read afresh:
 * `command("POST /gigs/:id/close", closeGig, { summary, body, ...config })`.
 */
export function commandsOn(app, { read, shape, ...sharedConfig }) {
  return (route, run, { summary, body, ...config }) => {
    const [method, url] = route.split(" ");
    app.route({
      method,
      url,
      config: { ...sharedConfig, ...config },
      schema: { summary, ...(body && { body }), response: ok(shape) },
      handler: async (request) => {
        await run(request.ctx, request.params.id, request.body);
        return read(request.ctx, request.params.id);
      },
    });
  };
}
