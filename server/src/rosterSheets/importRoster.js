import { toPercent } from "@talent-booking/domain/money";
import { eq } from "drizzle-orm";
import { users } from "../accounts/tables.js";
import { withCountryName } from "../cities/regions.js";
import { announce } from "../notifications/notify.js";
import { transact } from "../platform/context.js";
import { Refusal } from "../platform/errors.js";
import { statement } from "../platform/statements.js";
import { mayActFor, selectActs } from "../talent/authority.js";
import { talents } from "../talent/tables.js";
import { missingFields, planImport } from "./planImport.js";
import { readSheet } from "./readSheet.js";
import { saveActs } from "./saveActs.js";

const actsOnRoster = statement((ctx) =>
  selectActs(ctx).where(mayActFor(ctx.user, talents.id)).orderBy(talents.id),
);

// One import at a time for each agency, or two of the same file would both create its acts.
const lockAgency = statement(({ db, user }) =>
  db.select({ id: users.id }).from(users).where(eq(users.id, user.id)).for("no key update"),
);

// Nobody claims or removes an act between its row being planned and saved.
const lockActs = statement(({ db, user }) =>
  db
    .select({ id: talents.id })
    .from(talents)
    .where(mayActFor(user, talents.id))
    .for("no key update"),
);

export async function rosterActs(ctx) {
  return (await actsOnRoster(ctx)).map((act) => ({
    commissionPct: toPercent(act.commissionBp),
    isManaged: !act.ownerUserId,
    ...act,
  }));
}

function presentRow(
  { line, outcome, values, city, cityChoices, changes, faults, current, talentId },
  language,
) {
  return {
    ...values,
    line,
    outcome,
    talentId: talentId ?? current?.id,
    city: city?.name,
    region: city?.region,
    country: city?.country,
    cityChoices: cityChoices?.map((choice) => withCountryName(choice, language)),
    changed: outcome === "update" ? Object.keys(changes) : undefined,
    message: faults.join(" ") || undefined,
  };
}

const SAMPLE_LENGTH = 60;

const presentColumns = ({ columns, rows }) =>
  columns.map((column, index) => ({
    ...column,
    title: column.title.slice(0, SAMPLE_LENGTH),
    sample: String(rows.find(({ cells }) => cells[index])?.cells[index] ?? "").slice(
      0,
      SAMPLE_LENGTH,
    ),
  }));

/** `columns`, if given, is the field for each column, in place of the ones that were recognised. */
export async function importRoster(ctx, bytes, { dryRun, columns, cities }) {
  const sheet = await readSheet(bytes);
  if (columns) {
    sheet.columns = sheet.columns.map(({ title }, index) => ({
      title,
      field: columns[index] || null,
    }));
  }
  const missing = missingFields(sheet.columns);
  const fieldLabels = ctx.t("rosterSheets:field", { returnObjects: true });
  if (missing.length > 0 && !dryRun) {
    const names = missing.map((field) => fieldLabels[field]);
    throw new Refusal(400, "sheet_missing_columns", { columns: names.join(", ") });
  }

  const plan = async (ctx) =>
    planImport(sheet, { acts: await rosterActs(ctx), cityIds: cities, t: ctx.t });
  async function write(ctx) {
    await lockAgency(ctx);
    await lockActs(ctx);
    const done = await saveActs(ctx, await plan(ctx));
    await announce(ctx);
    return done;
  }

  const rows = await (dryRun ? plan(ctx) : transact(ctx, write));
  return {
    columns: presentColumns(sheet),
    fieldLabels,
    missingFields: missing,
    rows: rows.map((row) => presentRow(row, ctx.language)),
  };
}
