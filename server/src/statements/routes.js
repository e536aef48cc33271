import { isTimeZone } from "@talent-booking/domain/periods";
import { withProblem } from "@talent-booking/domain/problems";
import { currency, id, text } from "@talent-booking/domain/schemas/fields";
import { statementPeriodSchema } from "@talent-booking/domain/schemas/periods";
import * as z from "zod";
import { TALENT_SIDE } from "../accounts/guard.js";
import { sendCsv } from "../platform/csv.js";
import { pageQuery, pageShape } from "../platform/paging.js";
import { ok } from "../platform/shapes.js";
import { listLines } from "./lines.js";
import { statementRows } from "./spreadsheet.js";
import { getStatement } from "./summary.js";

const statementQuery = statementPeriodSchema.safeExtend({
  talentId: id.optional(),
  timeZone: text(64).refine(isTimeZone, withProblem("timeZone")).default("UTC"),
});

const earningsShape = z.object({
  count: z.number(),
  gross: z.number(),
  commission: z.number(),
  net: z.number(),
});

const balanceShape = earningsShape.extend({
  inEscrow: z.number().describe("Fees paid in and not yet settled, whatever the period"),
});

const actFields = { talentId: z.string(), stageName: z.string() };

const statementShape = z.object({
  from: z.string(),
  to: z.string(),
  currencies: z.array(
    balanceShape.extend({
      currency: z.string(),
      acts: z.array(balanceShape.extend({ ...actFields, photoUrl: z.string().nullable() })),
      months: z.array(earningsShape.extend({ month: z.string() })),
    }),
  ),
});

const lineShape = z.object({
  id: z.string().describe("The booking's"),
  ...actFields,
  title: z.string(),
  organizerName: z.string(),
  eventDay: z.string(),
  currency: z.string(),
  fee: z.number(),
  commissionPct: z.number(),
  status: z.string().describe("in_escrow, or the payout's status"),
  canOpen: z.boolean().describe("False once the act has left the roster"),
  settledAt: z.date().nullable().describe("This and the amounts below are null while in escrow"),
  gross: z.number().nullable(),
  commission: z.number().nullable(),
  net: z.number().nullable(),
});

const config = { roles: TALENT_SIDE };

export default function statementRoutes(app) {
  app.get("/statements", {
    config,
    schema: {
      summary: "Gross, commission and net settled between two dates, by currency, act and month",
      querystring: statementQuery,
      response: ok(statementShape),
    },
    handler: ({ ctx, query }) => getStatement(ctx, query),
  });

  app.get("/statements/lines", {
    config,
    schema: {
      summary: "The bookings behind a statement, latest first",
      querystring: statementQuery.safeExtend({ ...pageQuery.shape, currency: currency.optional() }),
      response: ok(pageShape(lineShape)),
    },
    handler: ({ ctx, query }) => listLines(ctx, query),
  });

  app.get("/statements/export.csv", {
    config: { ...config, rateLimit: { max: 60, seconds: 60 } },
    schema: { summary: "A statement's lines as CSV", querystring: statementQuery },
    handler: async ({ ctx, query }, reply) =>
      sendCsv(reply, `statement-${query.from}-${query.to}.csv`, await statementRows(ctx, query)),
  });
}
