import { distanceKm } from "@talent-booking/domain/geo";
import { budgetFit } from "@talent-booking/domain/matching";
import { eventDays } from "@talent-booking/domain/time";
import { useTranslation } from "react-i18next";
import { directoryApi } from "../services/directoryApi";
import { useFormat } from "./useFormat";
import { useRecord } from "./useRecord";

const isInstant = (value) => typeof value === "string";

/** What may make an act turn down the offer being written, as a list for each part of the form. */
export function useOfferWarnings(act, { eventDate, endAt, cityId, place, amount, currency }) {
  const { t } = useTranslation("offers");
  const format = useFormat();
  const days =
    isInstant(eventDate) &&
    eventDays(eventDate, isInstant(endAt) ? endAt : eventDate, place.timeZone);
  const calendar = useRecord(["free", act.id, days], () => directoryApi.checkDays(act.id, days), {
    enabled: Boolean(days),
    meta: { saved: false },
  });
  const km = distanceKm(act, place);
  const isUnderRange =
    Number.isInteger(amount) &&
    budgetFit(act, { currency, budgetMin: amount, budgetMax: amount }) === "below";

  const warning = (code, values) => [
    { code, message: t(`warnings.${code}`, { act: act.stageName, ...values }) },
  ];
  const reach = { distance: format.distance(km), radius: format.distance(act.travelRadiusKm) };
  return {
    date: calendar.data?.free === false ? warning("dateTaken") : [],
    place: cityId && km > act.travelRadiusKm ? warning("outsideRadius", reach) : [],
    amount: isUnderRange ? warning("underRange", { fee: format.money(act.feeMin, currency) }) : [],
  };
}
