import { commissionPct } from "@talent-booking/domain/schemas/fields";
import { newActSchema } from "@talent-booking/domain/schemas/talent";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { setUpApi } from "../../services/setUpApi";
import { Card, Form, PercentField, Segmented } from "../ui";
import FirstInvitation from "./FirstInvitation";
import NewActFields, { BLANK_ACT } from "./NewActFields";
import StepScreen from "./StepScreen";

const managedActSchema = newActSchema.extend({ commissionPct });
const invitationSchema = managedActSchema.pick({ commissionPct: true });

export default function FirstActStep({ onDone }) {
  const { t } = useTranslation("onboarding");
  const [way, setWay] = useState("create");
  const [inviteCode, setInviteCode] = useState(null);
  const isCreating = way === "create";
  const form = useSchemaForm({
    schema: isCreating ? managedActSchema : invitationSchema,
    defaultValues: { ...BLANK_ACT, commissionPct: 15 },
    send: isCreating ? setUpApi.createManagedAct : setUpApi.invite,
    onSuccess: (link) => (isCreating ? onDone() : setInviteCode(link.inviteCode)),
    asksBeforeLeaving: false,
  });
  const step = {
    role: "representative",
    step: 3,
    heading: t("firstAct.heading"),
    message: t(`firstAct.${way}.message`),
  };

  if (inviteCode) {
    return (
      <StepScreen {...step} next={{ onPress: onDone }}>
        <FirstInvitation code={inviteCode} />
      </StepScreen>
    );
  }
  return (
    <StepScreen
      {...step}
      next={{ label: t(`firstAct.${way}.action`), busy: form.busy, onPress: form.submit }}
      onSkip={onDone}
    >
      <Segmented
        label={t("firstAct.heading")}
        value={way}
        onChange={setWay}
        options={["create", "invite"].map((value) => ({
          value,
          label: t(`firstAct.${value}.tab`),
        }))}
      />
      <Form form={form}>
        <Card gap={16}>
          {isCreating ? <NewActFields /> : null}
          <PercentField
            name="commissionPct"
            label={t("firstAct.commission")}
            hint={t("firstAct.commissionHint")}
          />
        </Card>
      </Form>
    </StepScreen>
  );
}
