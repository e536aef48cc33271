import { createHash } from "node:crypto";
import { formatMoney, shareOf, toPercent } from "@talent-booking/domain/money";
import {
  freeCancellationUntil,
  PLATFORM_FEE_PCT,
  splitCharge,
  splitDeposit,
} from "@talent-booking/domain/settlement";
import { completionTime } from "@talent-booking/domain/time";
import { fullMomentText } from "@talent-booking/domain/timeText";
import { translatorFor } from "../platform/i18n.js";

function factsOf(booking, contract, organizer) {
  const money = (amount) => formatMoney(amount, booking.currency, organizer.language);
  const moment = (instant) => fullMomentText(instant, booking.timeZone, organizer.language);
  const { charge, platform } = splitCharge({ fee: contract.fee });
  const { deposit, balance } = splitDeposit(contract.fee, contract.depositBp);
  return {
    organizer: organizer.name,
    act: booking.stageName,
    title: booking.title,
    venue: booking.venueName,
    city: booking.city,
    start: moment(booking.performanceAt),
    end: moment(booking.endAt),
    completion: moment(completionTime(booking.performanceAt, booking.endAt)),
    freeUntil: moment(freeCancellationUntil(booking.performanceAt, contract.cancelWindowHours)),
    currency: booking.currency,
    fee: money(contract.fee),
    platformPct: PLATFORM_FEE_PCT,
    platform: money(platform),
    total: money(charge),
    depositPct: toPercent(contract.depositBp),
    deposit: money(deposit),
    balance: money(balance),
    hours: contract.cancelWindowHours,
    cancelFeePct: toPercent(contract.cancelFeeBp),
    cancelFee: money(shareOf(contract.fee, contract.cancelFeeBp)),
  };
}

/** The contract in plain words, in the organizer's language, as `{ heading, paragraphs }` sections. */
export function wordContract(booking, contract, organizer) {
  const replace = factsOf(booking, contract, organizer);
  const say = (key) => translatorFor(organizer.language)(`contract:${key}`, { replace });
  const section = (name, ...paragraphs) => ({
    heading: say(`headings.${name}`),
    paragraphs: paragraphs.filter(Boolean),
  });
  const chargesForCancelling = contract.cancelFeeBp > 0 && contract.cancelWindowHours > 0;

  return [
    section("parties", say("parties")),
    section("performance", say("performance")),
    section("setTimes", contract.setTimes),
    section("fee", say("fee"), contract.depositBp > 0 && say("deposit"), say("escrow")),
    section(
      "cancellation",
      say(chargesForCancelling ? "organizerCancels" : "organizerCancelsFree"),
      say("actCancels"),
    ),
    section("problems", say("problems")),
    section("rider", contract.rider),
    section("clauses", ...contract.clauses),
  ].filter(({ paragraphs }) => paragraphs.length > 0);
}

/** SHA-256 of every heading and paragraph in order, one to a line. */
export const hashOfText = (sections) =>
  createHash("sha256")
    .update(sections.flatMap(({ heading, paragraphs }) => [heading, ...paragraphs]).join("\n"))
    .digest("hex");
