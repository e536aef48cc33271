import { useTranslation } from "react-i18next";
import { Tag } from "../ui";

const FIT_TONES = { overlaps: "done", above: "info", below: "over", otherCurrency: "over" };

/** Why a gig scores as it does for one act, and how that act stands with it. */
export default function MatchTags({ gig, match, standing: { availability, bidStatus } }) {
  const { t } = useTranslation("discover");
  const fitTone = FIT_TONES[match.budgetFit];
  return (
    <>
      {bidStatus ? <Tag tone="violet" label={t(`tags.${bidStatus}`)} /> : null}
      {match.points.category > 0 ? (
        <Tag tone="done" label={t("tags.yourCategory")} />
      ) : (
        <Tag label={t(`category:${gig.category}`)} />
      )}
      {fitTone ? (
        <Tag tone={fitTone} label={t(`tags.${match.budgetFit}`, { currency: gig.currency })} />
      ) : null}
      {match.inRadius ? null : <Tag tone="waiting" label={t("tags.outside")} />}
      {bidStatus === "accepted" ? null : (
        <Tag
          tone={availability === "free" ? "over" : "waiting"}
          label={t(`tags.${availability}`)}
        />
      )}
    </>
  );
}
