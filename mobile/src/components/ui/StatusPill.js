import { useTranslation } from "react-i18next";
import { toneOfStatus } from "../../constants/statusTones";
import Tag from "./Tag";

export default function StatusPill({ kind, status, detail, style }) {
  const { t } = useTranslation("status");
  const label = [t(`${kind}.${status}`), detail].filter(Boolean).join(" · ");
  return <Tag label={label} tone={toneOfStatus(kind, status)} style={style} />;
}
