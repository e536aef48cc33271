import { useGigMark } from "../../hooks/useGigMark";
import { useRecord } from "../../hooks/useRecord";
import { discoverApi } from "../../services/discoverApi";
import { findListedRow } from "../../utils/findListedRow";
import BookmarkButton from "./BookmarkButton";

export default function SaveGigButton({ gig }) {
  const { data } = useRecord(["gigMark", gig.id], () => discoverApi.markOf(gig.id), {
    placeholderData: () => findListedRow(["discover"], gig.id),
  });
  return <BookmarkButton title={gig.title} {...useGigMark(gig.id, data?.mark ?? null)} />;
}
