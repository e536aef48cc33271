import ShieldQuestionMark from "lucide-react-native/icons/shield-question-mark";
import { useTranslation } from "react-i18next";
import { useCommand } from "../../hooks/useCommand";
import { useUser } from "../../hooks/useUser";
import { askToConfirm, showToast } from "../../lib/overlays";
import { paymentApi } from "../../services/paymentApi";
import { Banner, Button, Row } from "../ui";

/** An account that a representative chose, which only the act's owner can put in use. */
export default function ProposedAccount({ talentId, account }) {
  const { t } = useTranslation("payments");
  const isOwner = useUser().talentId === talentId;
  const answer = useCommand((reply) => paymentApi.answerProposedAccount(talentId, reply), {
    onSuccess: (_, { approve }) =>
      showToast(t(approve ? "proposed.approved" : "proposed.rejected")),
  });
  // This banner follows the server, but the question keeps the account that it opened with.
  const confirm = () =>
    askToConfirm({
      title: t("proposed.confirm", { last4: account.last4 }),
      message: t("proposed.effect"),
      confirmLabel: t("proposed.approve"),
    });
  const answerWith = (approve) => ({
    grow: true,
    compact: true,
    busy: answer.busy && answer.input === approve,
    async onPress() {
      if (approve && !(await confirm())) return;
      answer.run({ accountId: account.id, approve });
    },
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
