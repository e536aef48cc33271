import { withProblem } from "@talent-booking/domain/problems";
import { MAX_SHEET_BYTES, SHEET_FIELDS } from "@talent-booking/domain/rosterSheets";
import * as z from "zod";
import { REPRESENTATIVES } from "../accounts/guard.js";
import { findCity } from "../cities/gazetteer.js";
import { sendCsv } from "../platform/csv.js";
import { Refusal } from "../platform/errors.js";
import { ok } from "../platform/shapes.js";
import { importRoster, rosterActs } from "./importRoster.js";
import { rosterTable, templateTable } from "./rosterTable.js";

const commaSeparated = z.string().transform((text) => text.split(","));

const isKnownOnce = (field, index, fields) =>
  field === "" || (SHEET_FIELDS.includes(field) && fields.indexOf(field) === index);

const importQuery = z.object({
  dryRun: z.stringbool().default(false),
  columns: commaSeparated
    .refine((fields) => fields.every(isKnownOnce), withProblem("chooseFromList"))
    .optional()
    .describe("Each column's field, in order; blank to ignore one: `stageName,,categories,city`"),
  cities: commaSeparated
    .transform((answers) => Object.fromEntries(answers.map((answer) => answer.split(":"))))
    .refine((cityIds) => Object.values(cityIds).every(findCity), withProblem("city"))
    .optional()
    .describe("Cities chosen for lines, as `line:cityId`: `4:4409896,7:5746545`"),
});

const valuesRead = z.object({
  talentId: z.string(),
  stageName: z.string(),
  categories: z.array(z.string()),
  cityId: z.string(),
  city: z.string(),
  region: z.string(),
  country: z.string(),
  travelRadiusKm: z.number(),
  feeMin: z.number().nullable(),
  feeMax: z.number().nullable(),
  currency: z.string(),
  commissionPct: z.number(),
  genres: z.array(z.string()),
  setLengthMin: z.number(),
  bio: z.string(),
  riderNotes: z.string(),
});

const cityChoice = z.object({
  id: z.string(),
  name: z.string(),
  region: z.string(),
  countryName: z.string(),
  population: z.number(),
});

const importShape = z.object({
  columns: z.array(
    z.object({ title: z.string(), field: z.string().nullable(), sample: z.string() }),
  ),
  fieldLabels: z.record(z.string(), z.string()).describe("Every field that a column can hold"),
  missingFields: z.array(z.string()),
  rows: z.array(
    valuesRead.partial().extend({
      line: z.number(),
      outcome: z.enum(["create", "update", "unchanged", "error"]),
      changed: z.array(z.string()).optional(),
      message: z.string().optional(),
      cityChoices: z.array(cityChoice).optional().describe("Present when the city is in question"),
    }),
  ),
});

export default function rosterSheetRoutes(app) {
  // The bytes say what the file is; clients label CSV in many ways.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser("multipart/form-data", async () => {
    throw new Refusal(415, "unsupported_type");
  });
  app.addContentTypeParser("*", { parseAs: "buffer" }, async (_request, bytes) => bytes);

  app.post("/roster/import", {
    bodyLimit: MAX_SHEET_BYTES,
    config: {
      roles: REPRESENTATIVES,
      outsideTransaction: true,
      rateLimit: { max: 240, seconds: 60 },
    },
    schema: {
      summary: "Create and update managed acts from the bytes of a CSV or xlsx file",
      querystring: importQuery,
      response: ok(importShape),
    },
    handler: ({ ctx, body, query }) => importRoster(ctx, body ?? Buffer.alloc(0), query),
  });

  app.get("/roster/template.csv", {
    config: { roles: REPRESENTATIVES },
    schema: { summary: "A spreadsheet to fill in and import" },
    handler: ({ ctx }, reply) => sendCsv(reply, "roster-template.csv", templateTable(ctx.t)),
  });

  app.get("/roster/export.csv", {
    config: { roles: REPRESENTATIVES },
    schema: { summary: "The roster, in a form that imports back unchanged" },
    handler: async ({ ctx }, reply) =>
      sendCsv(reply, "roster.csv", rosterTable(await rosterActs(ctx), ctx.t)),
  });
}
