import Lock from "lucide-react-native/icons/lock";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useTermsForm } from "../../hooks/useTermsForm";
import { useUser } from "../../hooks/useUser";
import { Banner, Button, Card, Form, Screen, TextField } from "../ui";
import CancellationFields from "./CancellationFields";
import ChangesCard from "./ChangesCard";
import ClauseFields from "./ClauseFields";
import FeeFields from "./FeeFields";
import SavedTermsCard from "./SavedTermsCard";

export default function TermsEditor({ booking }) {
  const { t } = useTranslation("contracts");
  const isOrganizer = useUser().role === "organizer";
  const [keepsForNextTime, setKeepsForNextTime] = useState(false);
  const { form, theirChanges } = useTermsForm(booking, { keepsForNextTime });
  const isLocked = !booking.actions.includes("edit");
  return (
    <Screen
      title={t("editor.title")}
      subtitle={`${booking.talent.stageName} · ${booking.title}`}
      footer={
        <Button
          grow
          label={t("editor.save")}
          disabled={isLocked}
          busy={form.busy}
          onPress={form.submit}
        />
      }
    >
      {isLocked ? <Banner tone="over" icon={Lock} title={t("editor.locked")} /> : null}
      {theirChanges.length > 0 ? (
        <ChangesCard
          label={t("changes.whileEditing")}
          changes={theirChanges}
          currency={booking.currency}
        />
      ) : null}
      <Form form={form}>
        <FeeFields booking={booking} />
        <CancellationFields booking={booking} />
        <Card>
          <TextField
            multiline
            name="setTimes"
            label={t("terms.setTimes")}
            placeholder={t("editor.setTimesExample")}
          />
          <TextField multiline name="rider" label={t("terms.rider")} hint={t("editor.riderHint")} />
        </Card>
        <ClauseFields />
        {isOrganizer ? (
          <SavedTermsCard keeps={keepsForNextTime} onKeepsChange={setKeepsForNextTime} />
        ) : null}
      </Form>
    </Screen>
  );
}
