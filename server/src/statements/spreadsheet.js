import { amountToText, toPercent } from "@talent-booking/domain/money";
import { toVenueTime } from "@talent-booking/domain/time";
import { Refusal } from "../platform/errors.js";
import { findLines } from "./lines.js";

const MAX_LINES = 50_000;

const money = (amount, { currency }) => (amount === null ? "" : amountToText(amount, currency));

// Escrow has its own column, so that each column adds up to the statement's figure.
const COLUMNS = {
  settled: (line, { timeZone }) => line.settledAt && toVenueTime(line.settledAt, timeZone).date,
  eventDay: (line) => line.eventDay,
  act: (line) => line.stageName,
  event: (line) => line.title,
  organizer: (line) => line.organizerName,
  currency: (line) => line.currency,
  gross: (line) => money(line.gross, line),
  rate: (line) => toPercent(line.commissionBp),
  commission: (line) => money(line.commission, line),
  net: (line) => money(line.net, line),
  inEscrow: (line) => money(line.settledAt ? null : line.fee, line),
  status: (line, { t }) => t(`statements:status.${line.status}`),
  booking: (line) => line.id,
};

/** The statement's lines as rows of cells, under a header. */
export async function statementRows(ctx, query) {
  const lines = await findLines(ctx, { ...query, rows: MAX_LINES + 1 });
  if (lines.length > MAX_LINES) throw new Refusal(413, "statement_too_long", { max: MAX_LINES });
  const settings = { t: ctx.t, timeZone: query.timeZone };
  return [
    Object.keys(COLUMNS).map((name) => ctx.t(`statements:columns.${name}`)),
    ...lines.map((line) => Object.values(COLUMNS).map((cellOf) => cellOf(line, settings))),
  ];
}
