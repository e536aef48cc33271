import { rateSchema } from "@talent-booking/domain/schemas/roster";
import Clock from "lucide-react-native/icons/clock";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/useFormat";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { showToast } from "../../lib/overlays";
import { rosterApi } from "../../services/rosterApi";
import { Banner, Button, Form, PercentField, Sheet } from "../ui";
import RateExample from "./RateExample";

export default function CommissionSheet({ link, onClose }) {
  const { t } = useTranslation("roster");
  const { stageName, ownerUserId, currency } = link.talent;
  const format = useFormat();
  const form = useSchemaForm({
    schema: rateSchema,
    defaultValues: { commissionPct: link.commissionPct },
    send: (rate) => rosterApi.setCommission({ talentId: link.talentId, ...rate }),
    onSuccess(saved) {
      showToast(t(saved.proposedCommissionPct ? "rate.asked" : "rate.saved", { name: stageName }));
      onClose();
    },
  });
  const { data: typed } = rateSchema.safeParse(form.watch());
  const needsApproval = ownerUserId && typed?.commissionPct > link.commissionPct;
  const asked = link.proposedCommissionPct;
  const withdraws = asked && typed?.commissionPct === link.commissionPct;

  return (
    <Sheet
      title={t("rate.title", { name: stageName })}
      subtitle={t("rate.subtitle")}
      form={form}
      onClose={onClose}
      footer={
        <Button
          grow
          label={t(needsApproval ? "rate.ask" : withdraws ? "rate.withdrawRequest" : "common:save")}
          busy={form.busy}
          onPress={form.submit}
        />
      }
    >
      <Form form={form}>
        <PercentField
          name="commissionPct"
          label={t("rate.field")}
          hint={asked ? t("rate.replacesRequest", { rate: format.percent(asked) }) : t("rate.hint")}
        />
      </Form>
      {typed ? (
        <RateExample
          {...typed}
          currency={currency}
          label={t("rate.actKeeps", { name: stageName })}
        />
      ) : null}
      {needsApproval ? (
        <Banner
          tone="waiting"
          icon={Clock}
          message={t("rate.needsApproval", { name: stageName })}
        />
      ) : null}
    </Sheet>
  );
}
