import { id } from "@talent-booking/domain/schemas/fields";
import { cardSchema, payoutAccountSchema } from "@talent-booking/domain/schemas/payments";
import * as z from "zod";
import { ORGANIZERS, TALENT_SIDE } from "../accounts/guard.js";
import { commandsOn } from "../platform/commandRoutes.js";
import { pageQuery, pageShape } from "../platform/paging.js";
import { ok } from "../platform/shapes.js";
import { requireAct } from "../talent/authority.js";
import {
  answerProposedAccount,
  getPayoutAccounts,
  listPayoutAccounts,
  saveActAccount,
  saveAgencyAccount,
} from "./accounts.js";
import { listCards, removeCard, saveCard } from "./cards.js";
import { listInvoices, listPayouts } from "./queries.js";
import {
  cardShape,
  invoiceShape,
  listedAccountShape,
  payoutAccountShape,
  payoutAccountsShape,
  payoutShape,
} from "./shapes.js";

const moneyQuery = pageQuery.extend({ talentId: id.optional() });

function cardRoutes(app) {
  app.get("/me/cards", {
    config: { roles: ORGANIZERS },
    schema: { summary: "My cards, newest first, on one page", response: ok(pageShape(cardShape)) },
    handler: async ({ ctx }) => ({ items: await listCards(ctx), nextCursor: null }),
  });

  app.post("/me/cards", {
    config: { roles: ORGANIZERS, outsideTransaction: true },
    schema: { summary: "Save a card", body: cardSchema, response: ok(cardShape) },
    handler: ({ ctx, body }) => saveCard(ctx, body),
  });

  app.delete("/me/cards/:id", {
    config: { roles: ORGANIZERS },
    schema: { summary: "Remove a card", response: ok(cardShape) },
    handler: ({ ctx, params }) => removeCard(ctx, params.id),
  });
}

function payoutAccountRoutes(app) {
  app.get("/me/payout-accounts", {
    config: { roles: TALENT_SIDE },
    schema: {
      summary: "The payout accounts of my acts and my agency, on one page",
      response: ok(pageShape(listedAccountShape)),
    },
    handler: async ({ ctx }) => ({ items: await listPayoutAccounts(ctx), nextCursor: null }),
  });

  app.get("/me/payout-account", {
    config: { roles: TALENT_SIDE },
    schema: {
      summary: "The agency's payout account, or for talent their act's",
      response: ok(payoutAccountsShape),
    },
    handler: ({ ctx }) => getPayoutAccounts(ctx, ctx.user.talentId ?? ctx.user.id),
  });

  app.put("/me/payout-account", {
    config: { roles: TALENT_SIDE },
    schema: {
      summary: "Set the agency's payout account, or for talent their act's",
      body: payoutAccountSchema,
      response: ok(payoutAccountShape),
    },
    handler: ({ ctx, body }) =>
      ctx.user.talentId
        ? saveActAccount(ctx, ctx.user.talentId, body)
        : saveAgencyAccount(ctx, body),
  });

  app.get("/talent/:id/payout-account", {
    config: { roles: TALENT_SIDE },
    schema: { summary: "An act's payout account", response: ok(payoutAccountsShape) },
    handler: async ({ ctx, params }) =>
      getPayoutAccounts(ctx, (await requireAct(ctx, params.id)).id),
  });

  app.put("/talent/:id/payout-account", {
    config: { roles: TALENT_SIDE },
    schema: {
      summary: "Set an act's payout account, or propose it to the owner",
      body: payoutAccountSchema,
      response: ok(payoutAccountShape),
    },
    handler: ({ ctx, params, body }) => saveActAccount(ctx, params.id, body),
  });

  const command = commandsOn(app, {
    read: getPayoutAccounts,
    shape: payoutAccountsShape,
    roles: TALENT_SIDE,
  });
  command("POST /talent/:id/payout-account/answer", answerProposedAccount, {
    summary: "As the owner, approve or reject the proposed account",
    body: z.object({ accountId: id, approve: z.boolean() }),
  });
}

export default function paymentRoutes(app) {
  cardRoutes(app);
  payoutAccountRoutes(app);

  app.get("/invoices", {
    schema: {
      summary: "Invoices, newest first",
      querystring: moneyQuery,
      response: ok(pageShape(invoiceShape)),
    },
    handler: ({ ctx, query }) => listInvoices(ctx, query),
  });

  app.get("/payouts", {
    schema: {
      summary: "Payouts, newest first; organizers have none",
      querystring: moneyQuery,
      response: ok(pageShape(payoutShape)),
    },
    handler: ({ ctx, query }) => listPayouts(ctx, query),
  });
}
