import { optionalText } from "@talent-booking/domain/schemas/fields";
import {
  invitationSchema,
  managedActSchema,
  rateSchema,
} from "@talent-booking/domain/schemas/roster";
import { ROLES } from "@talent-booking/domain/schemas/accounts";
import * as z from "zod";
import { REPRESENTATIVES, TALENT_SIDE } from "../accounts/guard.js";
import { announce } from "../notifications/notify.js";
import { commandsOn } from "../platform/commandRoutes.js";
import { pageQuery, pageShape } from "../platform/paging.js";
import { ok } from "../platform/shapes.js";
import { createClaimCode, createInvitation, revokeCode } from "./codes.js";
import { endLink, previewRemoval } from "./ending.js";
import { acceptCode, previewCode } from "./joining.js";
import { keepLeftPending } from "./leftPending.js";
import { createManagedAct } from "./managedActs.js";
import { getLink, listRoster, readLink } from "./queries.js";
import { answerProposedRate, setCommission } from "./rates.js";
import { getRepresentation, listActivity } from "./representation.js";
import {
  activityShape,
  codeShape,
  linkShape,
  removalShape,
  representationShape,
} from "./shapes.js";

const OWNERS = ["talent"];
// A claim code is used in place of onboarding, so its holder has no role yet.
const CODE_HOLDERS = [...ROLES, null];

function linkRoutes(app) {
  app.get("/roster", {
    config: { roles: REPRESENTATIVES },
    schema: {
      summary: "Active links by name, then open invitations",
      querystring: pageQuery.extend({ q: optionalText(100).optional() }),
      response: ok(pageShape(linkShape)),
    },
    handler: ({ ctx, query }) => listRoster(ctx, query),
  });

  app.post("/roster/talent", {
    config: { roles: REPRESENTATIVES },
    schema: { summary: "Create a managed act", body: managedActSchema, response: ok(linkShape) },
    handler: async ({ ctx, body }) => {
      const link = await createManagedAct(ctx, body);
      await announce(ctx);
      return readLink(ctx, link);
    },
  });

  app.get("/roster/:talentId", {
    config: { roles: REPRESENTATIVES },
    schema: { summary: "An act's active link", response: ok(linkShape) },
    handler: ({ ctx, params }) => getLink(ctx, params.talentId),
  });

  app.patch("/roster/:talentId", {
    config: { roles: REPRESENTATIVES },
    schema: {
      summary: "Set the commission, or propose a higher one to the act's owner",
      body: rateSchema,
      response: ok(linkShape),
    },
    handler: async ({ ctx, params, body }) => {
      await setCommission(ctx, params.talentId, body);
      return getLink(ctx, params.talentId);
    },
  });

  app.get("/roster/:talentId/removal", {
    config: { roles: TALENT_SIDE },
    schema: { summary: "What ending the link would touch", response: ok(removalShape) },
    handler: ({ ctx, params }) => previewRemoval(ctx, params.talentId),
  });

  app.delete("/roster/:talentId", {
    config: { roles: TALENT_SIDE },
    schema: { summary: "End the link, from either side", response: ok(linkShape) },
    handler: async ({ ctx, params }) => readLink(ctx, await endLink(ctx, params.talentId)),
  });
}

function codeRoutes(app) {
  app.post("/roster/invites", {
    config: { roles: REPRESENTATIVES },
    schema: { summary: "Make an invitation code", body: invitationSchema, response: ok(linkShape) },
    handler: async ({ ctx, body }) => readLink(ctx, await createInvitation(ctx, body)),
  });

  app.post("/roster/:talentId/claim-code", {
    config: { roles: REPRESENTATIVES },
    schema: {
      summary: "Make the code with which a performer takes over a managed act",
      response: ok(linkShape),
    },
    handler: async ({ ctx, params }) => readLink(ctx, await createClaimCode(ctx, params.talentId)),
  });

  app.delete("/roster/invites/:code", {
    config: { roles: REPRESENTATIVES },
    schema: { summary: "Revoke an invitation or a claim code", response: ok(linkShape) },
    handler: async ({ ctx, params }) => readLink(ctx, await revokeCode(ctx, params.code)),
  });

  app.get("/roster/invites/:code", {
    config: { roles: CODE_HOLDERS },
    schema: { summary: "What an invitation or a claim code offers", response: ok(codeShape) },
    handler: ({ ctx, params }) => previewCode(ctx, params.code),
  });

  app.post("/roster/invites/:code/accept", {
    config: { roles: CODE_HOLDERS, outsideTransaction: true },
    schema: {
      summary: "Join a roster, or claim a managed act; refused if the rate is not the one named",
      body: rateSchema.partial(),
      response: ok(linkShape),
    },
    handler: async ({ ctx, params, body }) =>
      readLink(ctx, await acceptCode(ctx, params.code, body)),
  });
}

function representationRoutes(app) {
  app.get("/me/representation", {
    config: { roles: OWNERS },
    schema: {
      summary: "My representative, and what former ones left pending",
      response: ok(representationShape),
    },
    handler: ({ ctx }) => getRepresentation(ctx),
  });

  const command = commandsOn(app, {
    read: getRepresentation,
    shape: representationShape,
    roles: OWNERS,
  });
  command("POST /me/representation/rate", (ctx, _id, body) => answerProposedRate(ctx, body), {
    summary: "Approve or reject a higher commission",
    body: rateSchema.extend({ approve: z.boolean() }),
  });
  command("POST /me/representation/left-pending/:id/keep", keepLeftPending, {
    summary: "Keep a bid or counter that a former representative left pending",
  });

  app.get("/talent/:id/activity", {
    config: { roles: TALENT_SIDE },
    schema: {
      summary: "What representatives did for an act, newest first",
      querystring: pageQuery,
      response: ok(pageShape(activityShape)),
    },
    handler: ({ ctx, params, query }) => listActivity(ctx, params.id, query),
  });
}

export default function rosterRoutes(app) {
  linkRoutes(app);
  codeRoutes(app);
  representationRoutes(app);
}
