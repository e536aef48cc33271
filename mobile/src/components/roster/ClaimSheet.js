import { useTranslation } from "react-i18next";
import { useCommand } from "../../hooks/useCommand";
import { rosterApi } from "../../services/rosterApi";
import { Button, Sheet } from "../ui";
import AgencyCard from "./AgencyCard";
import CodeForm from "./CodeForm";
import PowersCard from "./PowersCard";

/** Asks for a code until there is a `claim` to agree to. One sheet, since iOS cannot swap modals at once. */
export default function ClaimSheet({ claim, onFound, onClaimed, onRefusal, onClose }) {
  const { t } = useTranslation("roster");
  const accept = useCommand(rosterApi.acceptCode, { onSuccess: onClaimed, onError: onRefusal });
  if (!claim) {
    return (
      <Sheet title={t("claim.haveCode")} onClose={onClose}>
        <CodeForm onFound={onFound} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={t("claim.takeOver", { name: claim.talent.stageName })}
      subtitle={t("claim.terms", { agency: claim.agencyName })}
      onClose={onClose}
      footer={
        <Button
          grow
          label={t("claim.agree")}
          busy={accept.busy}
          onPress={() => accept.run(claim)}
        />
      }
    >
      <AgencyCard {...claim} />
      <PowersCard />
    </Sheet>
  );
}
