import { useTranslation } from "react-i18next";
import { useCommand } from "../../hooks/useCommand";
import { useFormat } from "../../hooks/useFormat";
import { askToConfirm, showToast } from "../../lib/overlays";
import { rosterApi } from "../../services/rosterApi";
import { AppText, Button, Card, Row } from "../ui";

export default function ProposedRateCard({ link }) {
  const { t } = useTranslation("roster");
  const format = useFormat();
  const rates = {
    agency: link.agencyName,
    rate: format.percent(link.proposedCommissionPct),
    current: format.percent(link.commissionPct),
  };
  const answer = useCommand(rosterApi.answerRate, {
    onSuccess: (_answer, { approve }) =>
      showToast(t(approve ? "proposal.approved" : "proposal.declined", rates)),
  });
  // This card follows the server, but the question keeps the rate that it opened with.
  const confirm = () =>
    askToConfirm({
      title: t("proposal.confirm", rates),
      message: t("proposal.message", rates),
      confirmLabel: t("proposal.approve", rates),
    });
  const answering = (approve) => ({
    busy: answer.busy && answer.input.approve === approve,
    disabled: answer.busy,
    async onPress() {
      if (approve && !(await confirm())) return;
      answer.run({ commissionPct: link.proposedCommissionPct, approve });
    },
  });

  return (
    <Card tone="waiting" gap={10}>
      <AppText variant="strong" color="waiting">
        {t("proposal.title", rates)}
      </AppText>
      <AppText color="waiting">{t("proposal.message", rates)}</AppText>
      <Row>
        <Button
          grow
          compact
          variant="outline"
          label={t("proposal.decline")}
          {...answering(false)}
        />
        <Button grow compact label={t("proposal.approve", rates)} {...answering(true)} />
      </Row>
    </Card>
  );
}
