import { useTranslation } from "react-i18next";
import { Tag } from "../ui";

const TONES = { waiting: "waiting", answered: "done", closed: "over" };

export default function ConversationStatus({ status }) {
  const { t } = useTranslation("help");
  return <Tag label={t(`status.${status}`)} tone={TONES[status]} />;
}
