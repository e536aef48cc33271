import { fullMomentText } from "@talent-booking/domain/timeText";
import { signingSidesOf } from "../utils/signingSides";
import { markup } from "./markup";
import { page } from "./page";

export function contractDocument(booking, { t, format }) {
  const { contract } = booking;
  const { version } = contract;

  const section = ({ heading, paragraphs }) =>
    markup`<section><h2>${heading}</h2>${paragraphs.map((text) => markup`<p>${text}</p>`)}</section>`;

  const signed = ({ name, onBehalfOf, signedAt, userId, textHash }) => markup`
    <p class="signed">${name}</p>
    <p class="small">${t("pdf.signed", {
      party: onBehalfOf,
      version,
      time: fullMomentText(signedAt, booking.timeZone, format.locale),
    })}</p>
    <p class="hash">${t("pdf.account")} ${userId}</p>
    <p class="hash">SHA-256 ${textHash}</p>`;

  const signatureBox = ({ side, party, signature }) => markup`
    <div class="box">
      <h2>${t(`sides.${side}`)}</h2>
      ${signature ? signed(signature) : markup`<p>${party}</p><p class="small">${t("unsigned")}</p>`}
    </div>`;

  return page({
    name: t("pdf.contractName", { date: booking.firstDay, version }),
    language: format.locale,
    kind: `${t("common:appName")} · ${t("pdf.contract")}`,
    title: booking.title,
    subtitle: [booking.talent.stageName, booking.organizer.name, t("version", { version })].join(
      " · ",
    ),
    notices: [
      booking.status === "cancelled" && t("pdf.cancelled"),
      version < booking.contractVersion && t("replaced", { version: booking.contractVersion }),
      contract.signatures.length < 2 && t("pdf.notBinding"),
    ],
    body: markup`
      ${contract.sections.map(section)}
      <div class="whole">
        <h2>${t("pdf.signatures")} · ${booking.title} · ${t("version", { version })}</h2>
        <div class="pair">${signingSidesOf(booking).map(signatureBox)}</div>
        <p class="small">${t("pdf.aboutHash")}</p>
        <p class="hash">${contract.textHash}</p>
      </div>`,
  });
}
