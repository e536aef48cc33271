import { id } from "@talent-booking/domain/schemas/fields";
import { supportMessageSchema } from "@talent-booking/domain/schemas/support";
import * as z from "zod";
import { parseInput } from "../../platform/errors.js";
import { pageQuery } from "../../platform/paging.js";
import { addSupportMessage, closeConversation } from "../commands.js";
import { getConversation, listConversations, listSupportMessages } from "../queries.js";
import { CONVERSATION_STATUSES } from "../tables.js";
import { formHandler, render, seeOther } from "./render.js";

const queueQuery = pageQuery.extend({ status: z.enum(CONVERSATION_STATUSES).default("waiting") });

async function showConversation({ ctx, params, query }, reply, more) {
  return render(reply, "conversation", {
    conversation: await getConversation(ctx, params.id),
    page: await listSupportMessages(ctx, params.id, query),
    ...more,
  });
}

export function conversationPages(app) {
  app.get("/", { schema: { querystring: queueQuery } }, async ({ ctx, query }, reply) =>
    render(reply, "queue", {
      statuses: CONVERSATION_STATUSES,
      status: query.status,
      page: await listConversations(ctx, query),
    }),
  );

  const schema = { params: z.object({ id }), querystring: pageQuery };

  app.get("/conversations/:id", { schema }, showConversation);

  app.post(
    "/conversations/:id",
    { schema },
    formHandler(async ({ ctx, params, body }, reply) => {
      await addSupportMessage(ctx, params.id, parseInput(supportMessageSchema, body));
      return seeOther(reply, `/conversations/${params.id}`);
    }, showConversation),
  );

  app.post("/conversations/:id/close", { schema }, async ({ ctx, params }, reply) => {
    await closeConversation(ctx, params.id);
    return seeOther(reply, "");
  });
}
