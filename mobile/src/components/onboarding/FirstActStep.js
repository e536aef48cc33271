import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useNewTalentForm } from "../../hooks/useNewTalentForm";
import CodeCard from "../roster/CodeCard";
import NewTalentFields from "../roster/NewTalentFields";
import { Card } from "../ui";
import StepScreen from "./StepScreen";

export default function FirstActStep({ onDone }) {
  const { t } = useTranslation("onboarding");
  const [invitation, setInvitation] = useState(null);
  const newTalent = useNewTalentForm({
    onSuccess: (link) => (link.inviteCode ? setInvitation(link) : onDone()),
    asksBeforeLeaving: false,
  });
  const { form, way } = newTalent;
  const step = { role: "representative", step: 3, heading: t("firstAct.heading") };

  if (invitation) {
    return (
      <StepScreen {...step} message={t("firstAct.invited")} next={{ onPress: onDone }}>
        <CodeCard link={invitation} />
      </StepScreen>
    );
  }
  return (
    <StepScreen
      {...step}
      message={t("firstAct.message")}
      next={{ label: t(`roster:add.${way}.action`), busy: form.busy, onPress: form.submit }}
      onSkip={onDone}
    >
      <Card>
        <NewTalentFields {...newTalent} />
      </Card>
    </StepScreen>
  );
}
