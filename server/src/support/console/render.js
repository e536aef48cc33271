import { fileURLToPath } from "node:url";
import { formatMoney } from "@talent-booking/domain/money";
import { fullMomentText } from "@talent-booking/domain/timeText";
import { Eta } from "eta";
import { describeRefusal, Refusal } from "../../platform/errors.js";

const eta = new Eta({ views: fileURLToPath(new URL("templates", import.meta.url)), cache: true });

/** Sends a page. Eta escapes every `<%= %>`, so what users wrote stays text. */
export function render(reply, template, data) {
  const { ctx, staffSession, body } = reply.request;
  const html = eta.render(template, {
    language: ctx.language,
    t: (key, values) => ctx.t(`console:${key}`, { replace: values }),
    money: (amount, currency) => formatMoney(amount, currency, ctx.language),
    moment: (instant, timeZone = "UTC") => fullMomentText(instant, timeZone, ctx.language),
    session: staffSession,
    typed: body ?? {},
    ...data,
  });
  return reply.type("text/html; charset=utf-8").send(html);
}

/** A form's handler. If `submit` is refused, `showPage` draws the form again with the reason. */
export const formHandler = (submit, showPage) => async (request, reply) => {
  try {
    return await submit(request, reply);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return showPage(request, reply.code(error.status), {
      error: describeRefusal(error, request.ctx.t),
    });
  }
};

export const seeOther = (reply, path) => reply.redirect(`/support${path}`, 303);
