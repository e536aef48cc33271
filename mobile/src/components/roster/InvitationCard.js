import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/useFormat";
import { Avatar, ListCard, StatusPill } from "../ui";

export default function InvitationCard({ link, onPress }) {
  const { t } = useTranslation("roster");
  const format = useFormat();
  const expiry = t("code.expiresIn", { span: format.until(link.expiresAt) });
  return (
    <ListCard
      title={t("invitation.named", { code: link.inviteCode })}
      subtitle={[`${format.percent(link.commissionPct)} · ${expiry}`, link.label]
        .filter(Boolean)
        .join("\n")}
      left={<Avatar tone="over" name={link.label} />}
      right={<StatusPill kind="link" status="invited" />}
      onPress={onPress}
    />
  );
}
