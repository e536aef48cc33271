import { toBasisPoints, toPercent } from "@talent-booking/domain/money";
import { splitDeposit } from "@talent-booking/domain/settlement";
import { and, eq } from "drizzle-orm";
import { users } from "../accounts/tables.js";
import { publicNameOf } from "../accounts/users.js";
import { firstRow, insertInto } from "../platform/statements.js";
import { hashOfText, wordContract } from "./contractText.js";
import { contracts } from "./tables.js";

const insertContract = insertInto(contracts);

const findOrganizer = firstRow(({ db }, { id }) =>
  db
    .select({ name: publicNameOf(users), language: users.language })
    .from(users)
    .where(eq(users.id, id)),
);

export const findContract = firstRow(({ db }, { bookingId, version }) =>
  db
    .select()
    .from(contracts)
    .where(and(eq(contracts.bookingId, bookingId), eq(contracts.version, version))),
);

export const currentContract = (ctx, booking) =>
  findContract(ctx, { bookingId: booking.id, version: booking.contractVersion });

export const termsOf = ({
  fee,
  depositBp,
  cancelWindowHours,
  cancelFeeBp,
  setTimes,
  rider,
  clauses,
}) => ({
  fee,
  cancelWindowHours,
  setTimes,
  rider,
  clauses,
  depositPct: toPercent(depositBp),
  cancelFeePct: toPercent(cancelFeeBp),
});

/** Stores `terms` and their wording as the booking's current version. Earlier versions stay. */
export async function writeContract(ctx, booking, { depositPct, cancelFeePct, ...terms }) {
  const organizer = await findOrganizer(ctx, { id: booking.organizerId });
  const contract = {
    ...terms,
    depositBp: toBasisPoints(depositPct),
    cancelFeeBp: toBasisPoints(cancelFeePct),
  };
  const sections = wordContract(booking, contract, organizer);
  await insertContract(ctx, {
    ...contract,
    bookingId: booking.id,
    version: booking.contractVersion,
    sections,
    language: organizer.language,
    textHash: hashOfText(sections),
    createdAt: ctx.clock.now(),
  });
}

/** One version with its signatures, picked from all of the booking's. */
export function presentContract(contract, allSignatures) {
  const signatures = allSignatures.filter(({ version }) => version === contract.version);
  const [talent, organizer] = ["talent", "organizer"].map((side) =>
    signatures.find((signature) => signature.side === side),
  );
  return {
    ...contract,
    ...termsOf(contract),
    ...splitDeposit(contract.fee, contract.depositBp),
    signatures,
    signedByTalentAt: talent?.signedAt ?? null,
    signedByOrganizerAt: organizer?.signedAt ?? null,
    signerNames: { talent: talent?.name ?? null, organizer: organizer?.name ?? null },
  };
}
