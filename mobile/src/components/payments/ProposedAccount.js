import ShieldQuestionMark from "lucide-react-native/icons/shield-question-mark";
import { useTranslation } from "react-i18next";
import { useCommand } from "../../hooks/useCommand";
import { useUser } from "../../hooks/useUser";
import { showToast } from "../../lib/overlays";
import { paymentApi } from "../../services/paymentApi";
import { Banner, Button, Row } from "../ui";

/** An account that a representative chose, which only the act's owner can put in use. */
export default function ProposedAccount({ talentId, account }) {
  const { t } = useTranslation("payments");
  const isOwner = useUser().talentId === talentId;
  const answer = useCommand(
    (approve) => paymentApi.answerProposedAccount(talentId, { accountId: account.id, approve }),
    {
      onSuccess: (_, approve) => showToast(t(approve ? "proposed.approved" : "proposed.rejected")),
    },
  );
  const answerWith = (approve) => ({
    grow: true,
    compact: true,
    busy: answer.busy && answer.input === approve,
    onPress: () => answer.run(approve),
  });
  return (
    <>
      <Banner
        tone="waiting"
        icon={ShieldQuestionMark}
        title={t("proposed.title", { last4: account.last4 })}
        message={t(isOwner ? "proposed.askOwner" : "stuck.awaitsOwner.message")}
      />
      {isOwner ? (
        <Row>
          <Button variant="outline" label={t("proposed.reject")} {...answerWith(false)} />
          <Button label={t("proposed.approve")} {...answerWith(true)} />
        </Row>
      ) : null}
    </>
  );
}
