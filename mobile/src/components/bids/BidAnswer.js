import CircleCheck from "lucide-react-native/icons/circle-check";
import Eye from "lucide-react-native/icons/eye";
import Info from "lucide-react-native/icons/info";
import Send from "lucide-react-native/icons/send";
import UserRound from "lucide-react-native/icons/user-round";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/useFormat";
import { useUser } from "../../hooks/useUser";
import { Column, Facts } from "../ui";

const ICONS = { unseen: Send, seen: Eye, accepted: CircleCheck };

function answerOf({ status, endReason, seenAt, note, bookingStatus }) {
  if (status === "pending") return seenAt ? "seen" : "unseen";
  if (bookingStatus === "cancelled") return "bookingCancelled";
  return endReason ?? (note ? "declinedWithNote" : status);
}

/** Where a bid stands and why, in a sentence. The talent side also learns who placed it. */
export default function BidAnswer({ bid }) {
  const { t } = useTranslation("bids");
  const format = useFormat();
  const user = useUser();
  const answer = answerOf(bid);
  const isMine = bid.placedByUserId === user.id;
  const placedBy = t(isMine ? "placedByYou" : "placedBy", {
    name: bid.placedByName,
    when: format.ago(bid.createdAt),
  });
  return (
    <Column gap={4}>
      <Facts
        items={[{ icon: ICONS[answer] ?? Info, text: t(`answer.${answer}`, { note: bid.note }) }]}
      />
      {user.role === "organizer" ? null : <Facts items={[{ icon: UserRound, text: placedBy }]} />}
    </Column>
  );
}
