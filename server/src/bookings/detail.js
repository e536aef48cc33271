import { changedTerms } from "@talent-booking/domain/contracts";
import { toPercent } from "@talent-booking/domain/money";
import { freeCancellationUntil, splitCharge } from "@talent-booking/domain/settlement";
import { completionTime } from "@talent-booking/domain/time";
import { and, eq, getTableColumns } from "drizzle-orm";
import { users } from "../accounts/tables.js";
import { publicNameOf } from "../accounts/users.js";
import { findInvoice, findPayout } from "../payments/queries.js";
import { found } from "../platform/errors.js";
import { statement, firstRow } from "../platform/statements.js";
import { sideOf } from "../talent/authority.js";
import { findContract, presentContract, termsOf } from "./contractVersions.js";
import { presentBookingRow, selectBookings } from "./lists.js";
import { requireVisibleBooking, visibleBookings } from "./state.js";
import { bookingEvents, bookings, contracts, signatures } from "./tables.js";

const findWithContract = firstRow((ctx, { id }) =>
  selectBookings(ctx, { contract: getTableColumns(contracts) })
    .innerJoin(
      contracts,
      and(eq(contracts.bookingId, bookings.id), eq(contracts.version, bookings.contractVersion)),
    )
    .where(and(eq(bookings.id, id), visibleBookings(ctx.user))),
);

const signaturesOf = statement(({ db }, { id }) =>
  db.select().from(signatures).where(eq(signatures.bookingId, id)).orderBy(signatures.signedAt),
);

const timelineOf = statement(({ db }, { id }) =>
  db
    .select({ ...getTableColumns(bookingEvents), actorName: publicNameOf(users) })
    .from(bookingEvents)
    .leftJoin(users, eq(users.id, bookingEvents.actorUserId))
    .where(eq(bookingEvents.bookingId, id))
    .orderBy(bookingEvents.id),
);

/** What differs from the last version that this side signed, if it has to sign again. */
async function changesSinceSigned(ctx, contract, allSignatures) {
  const signed = allSignatures
    .filter(({ side }) => side === sideOf(ctx.user))
    .map(({ version }) => version);
  const version = Math.max(0, ...signed);
  if (version === 0 || version === contract.version) return null;
  const earlier = await findContract(ctx, { bookingId: contract.bookingId, version });
  return { version, changes: changedTerms(termsOf(earlier), termsOf(contract)) };
}

/** The settlement, or until then what it would be for a full performance. Organizers never see commission. */
function moneyOf(booking, isOrganizer) {
  const { commission, net, ...shared } = splitCharge({
    ...booking,
    award: booking.award ?? booking.fee,
  });
  const settled = booking.award !== null;
  return isOrganizer
    ? { ...shared, settled }
    : { ...shared, settled, commission, net, commissionPct: toPercent(booking.commissionBp) };
}

export async function getBooking(ctx, id) {
  const row = await findWithContract(ctx, { id });
  const { contract, performanceAt, endAt, invoiceId, award } = found(row);
  const isOrganizer = ctx.user.role === "organizer";
  const [allSignatures, timeline, invoice, payout] = await Promise.all([
    signaturesOf(ctx, { id }),
    timelineOf(ctx, { id }),
    invoiceId && findInvoice(ctx, invoiceId),
    !isOrganizer && award ? findPayout(ctx, { bookingId: id }) : null,
  ]);
  return {
    ...presentBookingRow(ctx, row),
    contract: presentContract(contract, allSignatures),
    changesSinceSigned: await changesSinceSigned(ctx, contract, allSignatures),
    freeCancellationUntil: freeCancellationUntil(performanceAt, contract.cancelWindowHours),
    completesAt: completionTime(performanceAt, endAt),
    money: moneyOf(row, isOrganizer),
    timeline,
    invoice,
    ...(!isOrganizer && { payout }),
  };
}

export async function getContractVersion(ctx, bookingId, version) {
  await requireVisibleBooking(ctx, bookingId);
  const contract = found(await findContract(ctx, { bookingId, version }));
  return presentContract(contract, await signaturesOf(ctx, { id: bookingId }));
}
