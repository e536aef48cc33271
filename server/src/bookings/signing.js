import { changedTerms } from "@talent-booking/domain/contracts";
import { publicName } from "../accounts/users.js";
import { issueInvoice, voidOpenInvoice } from "../payments/invoices.js";
import { transact } from "../platform/context.js";
import { conflict, invalidField } from "../platform/errors.js";
import { insertInto } from "../platform/statements.js";
import { sideOf } from "../talent/authority.js";
import { currentContract, termsOf, writeContract } from "./contractVersions.js";
import { lockBooking, moveBooking, requireBookingAction, tellParties } from "./state.js";
import { signatures } from "./tables.js";

const insertSignature = insertInto(signatures);

/** Locks the booking for an action on the contract version that the user saw. */
async function lockVersion(ctx, id, action, version) {
  const booking = await lockBooking(ctx, id);
  if (version !== booking.contractVersion) throw conflict("contract_changed");
  requireBookingAction(ctx, booking, action);
  return { booking, contract: await currentContract(ctx, booking) };
}

export function editContract(ctx, id, { version, ...changes }) {
  if (Object.keys(changes).length === 0) throw invalidField("body", "nothingToChange");
  return transact(ctx, async (ctx) => {
    const { booking, contract } = await lockVersion(ctx, id, "edit", version);
    const terms = { ...termsOf(contract), ...changes };
    const edited = await moveBooking(ctx, booking, "edit", {
      changes: { contractVersion: version + 1, fee: terms.fee, signedSides: [] },
      details: {
        version: version + 1,
        terms: changedTerms(termsOf(contract), terms).map(({ term }) => term),
      },
    });
    await writeContract(ctx, edited, terms);
    await voidOpenInvoice(ctx, booking);
    await tellParties(ctx, edited, "bookings.edited", { version: version + 1 });
  });
}

export function sendContract(ctx, id) {
  return transact(ctx, async (ctx) => {
    const booking = await lockBooking(ctx, id);
    await moveBooking(ctx, booking, "send", { details: { version: booking.contractVersion } });
    await tellParties(ctx, booking, "bookings.sent");
  });
}

export function signContract(ctx, id, { version, name }) {
  return transact(ctx, async (ctx) => {
    const { booking, contract } = await lockVersion(ctx, id, "sign", version);
    const side = sideOf(ctx.user);
    await insertSignature(ctx, {
      bookingId: id,
      version,
      side,
      name,
      userId: ctx.user.id,
      onBehalfOf: side === "talent" ? booking.stageName : publicName(ctx.user),
      textHash: contract.textHash,
      signedAt: ctx.clock.now(),
    });
    const signed = await moveBooking(ctx, booking, "sign", {
      changes: { signedSides: [...booking.signedSides, side] },
      details: { version },
    });
    if (signed.signedSides.length < 2)
      return tellParties(ctx, signed, "bookings.signed", { version });

    const invoice = await issueInvoice(ctx, signed, contract);
    await moveBooking(ctx, signed, "invoice", {
      side: "system",
      changes: { invoiceId: invoice.id },
      details: { number: invoice.number },
    });
    await tellParties(ctx, signed, "bookings.fully_signed", {
      number: invoice.number,
      total: invoice.amount + invoice.platformFee,
    });
  });
}
