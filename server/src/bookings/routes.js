import { ROLES } from "@talent-booking/domain/schemas/accounts";
import {
  cancellationSchema,
  contractChangesSchema,
  disputeSchema,
  paymentSchema,
  resolutionSchema,
  savedTermsSchema,
  signatureSchema,
} from "@talent-booking/domain/schemas/bookings";
import { calendarDate, id, optionalText } from "@talent-booking/domain/schemas/fields";
import { BOOKING_STATUSES } from "@talent-booking/domain/states/booking";
import * as z from "zod";
import { ORGANIZERS, STAFF } from "../accounts/guard.js";
import { payBooking } from "../payments/charging.js";
import { thenRefund } from "../payments/transferring.js";
import { commandsOn } from "../platform/commandRoutes.js";
import { pageQuery, pageShape } from "../platform/paging.js";
import { ok } from "../platform/shapes.js";
import { cancelBooking, quoteCancellation } from "./cancelling.js";
import { confirmPerformed, disputeBooking, resolveDispute } from "./completing.js";
import { getBooking, getContractVersion } from "./detail.js";
import { listBookings } from "./lists.js";
import { getSavedTerms, saveTerms } from "./savedTerms.js";
import {
  bookingRowShape,
  bookingShape,
  contractShape,
  quoteShape,
  savedTermsShape,
} from "./shapes.js";
import { editContract, sendContract, signContract } from "./signing.js";

const bookingsQuery = pageQuery.extend({
  group: z.enum(["upcoming", "awaiting", "past"]).optional(),
  talentId: id.optional(),
  status: z.enum(BOOKING_STATUSES).optional(),
  q: optionalText(100).optional(),
  from: calendarDate.optional(),
  to: calendarDate.optional(),
});

export default function bookingRoutes(app) {
  app.get("/bookings", {
    schema: {
      summary: "My bookings",
      querystring: bookingsQuery,
      response: ok(pageShape(bookingRowShape)),
    },
    handler: ({ ctx, query }) => listBookings(ctx, query),
  });

  app.get("/bookings/:id", {
    config: { roles: [...ROLES, ...STAFF] },
    schema: {
      summary: "A booking with its contract, invoice and timeline",
      response: ok(bookingShape),
    },
    handler: ({ ctx, params }) => getBooking(ctx, params.id),
  });

  app.get("/bookings/:id/contracts/:version", {
    schema: {
      summary: "Any version of the contract",
      params: z.object({ id, version: z.coerce.number().int().min(1).max(1_000_000) }),
      response: ok(contractShape),
    },
    handler: ({ ctx, params }) => getContractVersion(ctx, params.id, params.version),
  });

  app.get("/bookings/:id/cancellation-quote", {
    schema: { summary: "What cancelling now would refund and pay out", response: ok(quoteShape) },
    handler: ({ ctx, params }) => quoteCancellation(ctx, params.id),
  });

  const command = commandsOn(app, { read: getBooking, shape: bookingShape });
  command("PATCH /bookings/:id/contract", editContract, {
    summary: "Change terms, clearing both signatures",
    body: contractChangesSchema,
  });
  command("POST /bookings/:id/send", sendContract, { summary: "Send the draft for signatures" });
  command("POST /bookings/:id/sign", signContract, {
    summary: "Sign the contract",
    body: signatureSchema,
  });
  command("POST /bookings/:id/pay", payBooking, {
    summary: "Pay into escrow; 402 if the card is declined",
    body: paymentSchema,
    outsideTransaction: true,
  });
  command("POST /bookings/:id/confirm-performed", confirmPerformed, {
    summary: "Confirm the performance, releasing the payout",
  });
  command("POST /bookings/:id/cancel", thenRefund(cancelBooking), {
    summary: "Cancel at the quoted refund",
    body: cancellationSchema,
    outsideTransaction: true,
  });
  command("POST /bookings/:id/dispute", disputeBooking, {
    summary: "Report a problem, freezing the payout",
    body: disputeSchema,
  });
  command("POST /admin/bookings/:id/dispute", disputeBooking, {
    summary: "Put a paid booking on hold",
    body: disputeSchema,
    roles: STAFF,
  });
  command("POST /admin/bookings/:id/resolve", thenRefund(resolveDispute), {
    summary: "Settle a dispute with an award",
    body: resolutionSchema,
    roles: STAFF,
    outsideTransaction: true,
  });

  app.get("/me/contract-terms", {
    config: { roles: ORGANIZERS },
    schema: {
      summary: "The terms that my next contract starts from",
      response: ok(savedTermsShape),
    },
    handler: ({ ctx }) => getSavedTerms(ctx, ctx.user.id),
  });

  app.put("/me/contract-terms", {
    config: { roles: ORGANIZERS },
    schema: {
      summary: "Save terms for my next contracts",
      body: savedTermsSchema,
      response: ok(savedTermsShape),
    },
    handler: ({ ctx, body }) => saveTerms(ctx, body),
  });
}
