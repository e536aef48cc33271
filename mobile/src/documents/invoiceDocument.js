import { fullMomentText } from "@talent-booking/domain/timeText";
import { chargeLines } from "../utils/chargeLines";
import { markup } from "./markup";
import { page } from "./page";

export function invoiceDocument(invoice, { t, format, testPayments }) {
  const { number, status, paidAt, cardLast4, paymentIntentRef, refundedAmount } = invoice;
  const moment = (instant) => fullMomentText(instant, invoice.timeZone, format.locale);
  const money = (amount) => format.money(amount, invoice.currency);
  const row = (label, text, style) =>
    markup`<tr class="${style}"><td>${label}</td><td>${text}</td></tr>`;
  const box = (heading, ...lines) =>
    markup`<div class="box"><h2>${heading}</h2>${lines.map((line) => line && markup`<p>${line}</p>`)}</div>`;

  return page({
    name: number,
    language: format.locale,
    kind: t("common:appName"),
    title: t("payments:invoice", { number }),
    subtitle: t("pdf.issued", { time: moment(invoice.issuedAt) }),
    notices: [testPayments && t("pdf.testPayments"), status === "void" && t("pdf.void")],
    body: markup`
      <div class="pair">
        ${box(t("pdf.billedTo"), invoice.organizerName)}
        ${box(t("pdf.performanceBy"), invoice.stageName)}
      </div>
      ${box(t("bookings:event.title"), invoice.title, moment(invoice.performanceAt))}
      <table>
        ${chargeLines(invoice, { t, format }).map(({ label, amount }) => row(label, money(amount)))}
        ${row(`${t("payments:lines.total")} (${invoice.currency})`, money(invoice.total), "total")}
        ${refundedAmount > 0 && row(t("payments:lines.refunded"), `− ${money(refundedAmount)}`)}
        ${refundedAmount > 0 && row(t("pdf.afterRefund"), money(invoice.total - refundedAmount))}
      </table>
      ${box(
        t("pdf.status", { status: t(`status:invoice.${status}`) }),
        status === "open" && t("bookings:timeline.due", { start: moment(invoice.performanceAt) }),
        paidAt && t("pdf.paid", { time: moment(paidAt) }),
        cardLast4 && t("payments:cardEnding", { last4: cardLast4 }),
        paymentIntentRef && t("pdf.reference", { reference: paymentIntentRef }),
      )}`,
  });
}
