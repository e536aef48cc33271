import { premisesOf, voidsBids } from "@talent-booking/domain/bidPremises";
import { bidAmountFor, bidMessage } from "@talent-booking/domain/schemas/bids";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import * as z from "zod";
import { showError, showToast } from "../lib/overlays";
import { bidApi } from "../services/bidApi";
import { useFormat } from "./useFormat";
import { useSchemaForm } from "./useSchemaForm";

export const amountName = (act) => `amount_${act.id}`;
export const messageName = (act) => `message_${act.id}`;

/** What keeps an act from bidding, as a key under `bids:form`. */
export function obstacleOf({ bid }) {
  if (bid?.status === "pending") return "hasPending";
  return bid?.status === "accepted" && bid.bookingStatus !== "cancelled" ? "hasSlot" : null;
}

const fieldsOf = (acts, amount, message) =>
  Object.fromEntries(
    acts.flatMap((act) => [
      [amountName(act), amount],
      [messageName(act), message],
    ]),
  );

function firstChoice({ acts }, preferredIds) {
  const preferred = acts.filter(({ id }) => preferredIds.includes(id));
  const bestFree = acts.find((act) => !obstacleOf(act)) ?? acts[0];
  return (preferred.length > 0 || !bestFree ? preferred : [bestFree]).map(({ id }) => id);
}

/** One form that bids for each chosen act. Each bid stands or falls alone, and `results` tells which. */
export function useBidForm(gig, preferredIds) {
  const { t } = useTranslation("bids");
  const { locale } = useFormat();
  const [chosenIds, setChosenIds] = useState(() => firstChoice(gig, preferredIds));
  const [results, setResults] = useState(null);
  const [read, setRead] = useState({ gig, wasRefused: false });
  const chosen = gig.acts.filter(({ id }) => chosenIds.includes(id));
  const bidders = chosen.filter((act) => !obstacleOf(act));

  async function placeFor(act, values) {
    const bid = {
      talentId: act.id,
      amount: values[amountName(act)],
      message: values[messageName(act)],
      madeFor: premisesOf(read.gig),
    };
    const error = await bidApi.place(gig.id, bid).then(
      () => null,
      (refusal) => refusal,
    );
    if (error?.code === "gig_changed") setRead({ ...read, wasRefused: true });
    return { act, amount: bid.amount, reason: error && (error.fields?.amount ?? error.message) };
  }

  function report(outcomes) {
    for (const { act, reason } of outcomes) if (!reason) clear(act);
    if (outcomes.length > 1) setResults(outcomes);
    else if (outcomes[0].reason) showError({ message: outcomes[0].reason });
    else showToast(t("form.placed"));
  }

  const form = useSchemaForm({
    schema: z.object(fieldsOf(bidders, bidAmountFor(gig, locale), bidMessage)),
    defaultValues: fieldsOf(gig.acts, null, ""),
    send: (values) => Promise.all(bidders.map((act) => placeFor(act, values))),
    onSuccess: report,
    asksBeforeLeaving: gig.status === "open" && bidders.length > 0,
  });

  // Once typing starts, the bid is for the gig as it was read, until a refusal points out a change.
  if ((read.wasRefused || !form.formState.isDirty) && voidsBids(read.gig, gig))
    setRead({ gig, wasRefused: false });

  function clear(act) {
    form.resetField(amountName(act));
    form.resetField(messageName(act));
  }

  function choose(ids) {
    chosen.filter(({ id }) => !ids.includes(id)).forEach(clear);
    setChosenIds(ids);
  }

  return { form, chosen, bidders, choose, results, closeResults: () => setResults(null) };
}
