import { useTranslation } from "react-i18next";
import { useNewTalentForm } from "../../hooks/useNewTalentForm";
import { Button, Sheet } from "../ui";
import NewTalentFields from "./NewTalentFields";

export default function AddTalentSheet({ onAdded, onClose }) {
  const { t } = useTranslation("roster");
  const adding = useNewTalentForm({ onSuccess: onAdded });
  const { form, way } = adding;
  return (
    <Sheet
      title={t("add.title")}
      form={form}
      onClose={onClose}
      footer={<Button grow label={t(`add.${way}.action`)} busy={form.busy} onPress={form.submit} />}
    >
      <NewTalentFields {...adding} />
    </Sheet>
  );
}
