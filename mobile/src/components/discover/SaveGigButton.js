import { useGigMark } from "../../hooks/useGigMark";
import { useStoredMark } from "../../hooks/useStoredMark";
import BookmarkButton from "./BookmarkButton";

export default function SaveGigButton({ gig }) {
  return <BookmarkButton title={gig.title} {...useGigMark(gig.id, useStoredMark(gig.id))} />;
}
