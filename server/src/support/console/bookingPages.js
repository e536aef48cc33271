import { formatMoney } from "@talent-booking/domain/money";
import { disputeSchema, resolutionSchema } from "@talent-booking/domain/schemas/bookings";
import { id, optionalText } from "@talent-booking/domain/schemas/fields";
import { splitCharge } from "@talent-booking/domain/settlement";
import { parseAmount } from "@talent-booking/domain/typedNumbers";
import * as z from "zod";
import { disputeBooking, resolveDispute } from "../../bookings/completing.js";
import { getBooking } from "../../bookings/detail.js";
import { listBookings } from "../../bookings/lists.js";
import { thenRefund } from "../../payments/transferring.js";
import { invalidField, parseInput } from "../../platform/errors.js";
import { pageQuery } from "../../platform/paging.js";
import { listConversations } from "../queries.js";
import { formHandler, render, seeOther } from "./render.js";

const searchQuery = pageQuery.extend({ q: optionalText(100).default("") });

async function showBooking({ ctx, params }, reply, more) {
  return render(reply, "booking", {
    booking: await getBooking(ctx, params.id),
    conversations: await listConversations(ctx, { bookingId: params.id, limit: 20 }),
    ...more,
  });
}

function readResolution({ language }, { fee, currency }, form) {
  const { value: award, problem, values } = parseAmount(form.award ?? "", currency);
  if (problem) throw invalidField("award", problem, values);
  if (award > fee)
    throw invalidField("award", "atMost", { max: formatMoney(fee, currency, language) });
  return parseInput(resolutionSchema, { ...form, award });
}

/** Money moves only on the second submission, once its split has been shown. */
async function resolve(request, reply) {
  const { ctx, params, body } = request;
  const booking = await getBooking(ctx, params.id);
  const resolution = readResolution(ctx, booking, body);
  if (body.shownAward !== String(resolution.award)) {
    return showBooking(request, reply, { split: splitCharge({ fee: booking.fee, ...resolution }) });
  }
  await thenRefund(resolveDispute)(ctx, params.id, resolution);
  return seeOther(reply, `/bookings/${params.id}`);
}

async function hold({ ctx, params, body }, reply) {
  await disputeBooking(ctx, params.id, parseInput(disputeSchema, body));
  return seeOther(reply, `/bookings/${params.id}`);
}

export function bookingPages(app) {
  app.get("/bookings", { schema: { querystring: searchQuery } }, async ({ ctx, query }, reply) =>
    render(reply, "bookings", {
      q: query.q,
      page: await listBookings(ctx, { ...query, status: query.q ? undefined : "disputed" }),
    }),
  );

  const schema = { params: z.object({ id }) };
  app.get("/bookings/:id", { schema }, showBooking);
  app.post("/bookings/:id/hold", { schema }, formHandler(hold, showBooking));
  app.post("/bookings/:id/resolve", { schema }, formHandler(resolve, showBooking));
}
