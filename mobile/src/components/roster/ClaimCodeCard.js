import KeyRound from "lucide-react-native/icons/key-round";
import { useTranslation } from "react-i18next";
import { useCommand } from "../../hooks/useCommand";
import { useRevokeCode } from "../../hooks/useRevokeCode";
import { rosterApi } from "../../services/rosterApi";
import { AppText, Button, Card, TextButton } from "../ui";
import CodeCard from "./CodeCard";

export default function ClaimCodeCard({ link }) {
  const { t } = useTranslation("roster");
  const create = useCommand(rosterApi.createClaimCode);
  const { busy, ...revoke } = useRevokeCode(link.claimCode);
  return (
    <Card
      label={t("claim.label")}
      right={link.claimCode && <TextButton inline color="danger" disabled={busy} {...revoke} />}
    >
      <AppText>{t("claim.explanation")}</AppText>
      {link.claimCode ? (
        <CodeCard link={link} />
      ) : (
        <Button
          variant="outline"
          icon={KeyRound}
          label={t("claim.create")}
          busy={create.busy}
          onPress={() => create.run(link.talentId)}
        />
      )}
    </Card>
  );
}
