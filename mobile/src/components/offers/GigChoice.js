import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/useFormat";
import { changesForGig } from "../../utils/offerDraft";
import { ChoiceChips, FieldFrame } from "../ui";

/** Ties the offer to one of the organizer's gigs, and fills the form from it. */
export default function GigChoice({ form, gigs }) {
  const { t } = useTranslation("offers");
  const format = useFormat();
  const gigId = form.watch("gigId");

  function choose(chosenId) {
    const values = form.getValues();
    const [before, gig] = [gigId, chosenId].map((wanted) => gigs.find(({ id }) => id === wanted));
    const changes = gig ? changesForGig(values, gig, before) : { gigId: null };
    form.reset({ ...values, ...changes }, { keepDefaultValues: true });
  }

  return (
    <FieldFrame label={t("form.for")} hint={gigId && t("takesSlot")}>
      <ChoiceChips
        scroll
        label={t("form.for")}
        options={[
          { value: null, label: t("form.newEvent") },
          ...gigs.map(({ id, title, startAt, timeZone }) => ({
            value: id,
            label: `${format.day(startAt, timeZone)} · ${title}`,
          })),
        ]}
        value={gigId}
        onChange={choose}
      />
    </FieldFrame>
  );
}
