import { useTranslation } from "react-i18next";
import { Tag } from "../ui";

const MOST_NAMED = 4;

export const isAvailable = ({ availability, bidStatus }) => availability === "free" && !bidStatus;

/** The acts that a gig suits: those that can bid first, then the others with what holds them. */
export default function RosterTags({ gig, standings }) {
  const { t } = useTranslation("discover");
  const ordered = [
    ...standings.filter(isAvailable),
    ...standings.filter((act) => !isAvailable(act)),
  ];
  const unnamed = ordered.length - MOST_NAMED;
  return (
    <>
      <Tag label={t(`category:${gig.category}`)} />
      {ordered.slice(0, MOST_NAMED).map(({ talentId, stageName, availability, bidStatus }) => (
        <Tag
          key={talentId}
          lines={1}
          tone={bidStatus ? "violet" : availability === "free" ? "done" : "waiting"}
          label={t(`roster.${bidStatus ?? availability}`, { act: stageName })}
        />
      ))}
      {unnamed > 0 ? <Tag label={t("roster.more", { count: unnamed })} /> : null}
    </>
  );
}
