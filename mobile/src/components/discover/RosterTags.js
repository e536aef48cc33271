import { useTranslation } from "react-i18next";
import { Tag } from "../ui";

const MOST_NAMED = 4;

export const isAvailable = ({ availability, bidStatus }) => availability === "free" && !bidStatus;

/** The acts that a gig suits: the one whose score shows, those that can bid, then the others with what holds them. */
export default function RosterTags({ gig, standings: [best, ...others] }) {
  const { t } = useTranslation("discover");
  const ordered = [
    best,
    ...others.filter(isAvailable),
    ...others.filter((act) => !isAvailable(act)),
  ].filter(Boolean);
  const unnamed = ordered.slice(MOST_NAMED);
  const bids = unnamed.filter(({ bidStatus }) => bidStatus).length;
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
      {unnamed.length > 0 ? (
        <Tag
          label={t(bids > 0 ? "roster.moreWithBids" : "roster.more", {
            count: unnamed.length,
            bids,
          })}
        />
      ) : null}
    </>
  );
}
