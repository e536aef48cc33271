import { onboardingSchema } from "@talent-booking/domain/schemas/accounts";
import { useTranslation } from "react-i18next";
import { useCommand } from "../../hooks/useCommand";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { askToDiscard } from "../../lib/askToDiscard";
import { showError } from "../../lib/overlays";
import { accountApi } from "../../services/accountApi";
import ClaimActEntry from "../roster/ClaimActEntry";
import { Card, CityField, Form, TextField } from "../ui";
import NewActFields, { BLANK_ACT } from "./NewActFields";
import StepScreen from "./StepScreen";

export default function DetailsStep({ role, onBack, onDone }) {
  const { t } = useTranslation("onboarding");
  const reloadUser = useCommand(accountApi.me, { onSuccess: onDone });
  const form = useSchemaForm({
    schema: onboardingSchema,
    defaultValues: { role, ...BLANK_ACT, agencyName: "", organizationName: "" },
    send: accountApi.onboard,
    onSuccess: onDone,
    onError: (error) => (error.code === "already_onboarded" ? reloadUser.run() : showError(error)),
    asksBeforeLeaving: false,
  });

  async function back() {
    if (!form.hasUnsavedText() || (await askToDiscard())) onBack();
  }

  return (
    <StepScreen
      role={role}
      step={2}
      heading={t(`details.${role}.heading`)}
      message={t(`details.${role}.message`)}
      next={{ busy: form.busy, onPress: form.submit }}
      onBack={back}
    >
      {role === "talent" ? <ClaimActEntry onClaimed={() => reloadUser.run()} /> : null}
      <Form form={form}>
        <Card gap={16}>
          {role === "talent" ? <NewActFields /> : null}
          {role === "representative" ? (
            <TextField name="agencyName" label={t("agencyName")} autoCapitalize="words" />
          ) : null}
          {role === "organizer" ? (
            <>
              <TextField
                name="organizationName"
                label={t("organizationName")}
                autoCapitalize="words"
              />
              <CityField />
            </>
          ) : null}
        </Card>
      </Form>
    </StepScreen>
  );
}
