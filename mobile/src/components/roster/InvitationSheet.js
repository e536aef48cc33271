import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/useFormat";
import { useRevokeCode } from "../../hooks/useRevokeCode";
import { Button, Sheet } from "../ui";
import CodeCard from "./CodeCard";

export default function InvitationSheet({ link, onClose }) {
  const { t } = useTranslation("roster");
  const format = useFormat();
  const revoke = useRevokeCode(link.inviteCode, onClose);
  return (
    <Sheet
      title={link.label ? t("invitation.for", { name: link.label }) : t("invitation.title")}
      subtitle={t("invitation.terms", { rate: format.percent(link.commissionPct) })}
      onClose={onClose}
      footer={
        <>
          <Button grow variant="dangerOutline" {...revoke} />
          <Button grow variant="outline" label={t("common:done")} onPress={onClose} />
        </>
      }
    >
      <CodeCard link={link} />
    </Sheet>
  );
}
