import { profileChangesSchema } from "@talent-booking/domain/schemas/talent";
import CalendarOff from "lucide-react-native/icons/calendar-off";
import { useTranslation } from "react-i18next";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { askToDiscard } from "../../lib/askToDiscard";
import { openScreen } from "../../lib/navigation";
import { profileApi } from "../../services/profileApi";
import {
  Button,
  CategoryField,
  ChipsField,
  CityField,
  CurrencyField,
  Form,
  LinkRow,
  MoneyField,
  RadiusField,
  Row,
  Sheet,
} from "../ui";

const THRESHOLDS = [50, 60, 70, 80, 90];

export default function PreferencesSheet({ act, onClose }) {
  const { t } = useTranslation("discover");
  const { categories, feeMin, feeMax, currency, travelRadiusKm, cityId, alertThreshold } = act;
  const form = useSchemaForm({
    schema: profileChangesSchema,
    defaultValues: {
      ...{ categories, feeMin, feeMax, currency, travelRadiusKm, cityId, alertThreshold },
      place: { name: act.city },
    },
    send: (changes) => profileApi.change(act.id, changes),
    successMessage: t("preferences.saved"),
    onSuccess: onClose,
  });
  const feeCurrency = form.watch("currency");
  const thresholds = [...new Set([...THRESHOLDS, alertThreshold ?? THRESHOLDS[0]])]
    .sort((a, b) => a - b)
    .map((score) => ({ value: score, label: `${score}+` }));

  async function openAvailability() {
    if (form.hasUnsavedText() && !(await askToDiscard())) return;
    onClose();
    openScreen(`/act/${act.id}/availability`);
  }

  return (
    <Sheet
      title={t("preferences.title")}
      subtitle={t("preferences.subtitle", { act: act.stageName })}
      form={form}
      onClose={onClose}
      footer={<Button grow label={t("preferences.save")} busy={form.busy} onPress={form.submit} />}
    >
      <Form form={form}>
        <CityField label={t("preferences.homeCity")} />
        <RadiusField />
        <Row wrap align="flex-start">
          <MoneyField grow name="feeMin" label={t("preferences.feeMin")} currency={feeCurrency} />
          <MoneyField grow name="feeMax" label={t("preferences.feeMax")} currency={feeCurrency} />
        </Row>
        <CurrencyField />
        <CategoryField multiple />
        <ChipsField
          name="alertThreshold"
          label={t("preferences.alerts")}
          hint={t("preferences.alertsHint")}
          options={[{ value: null, label: t("preferences.off") }, ...thresholds]}
        />
      </Form>
      <LinkRow
        icon={CalendarOff}
        tone="waiting"
        title={t("availability:title")}
        subtitle={t("preferences.availabilityHint")}
        onPress={openAvailability}
      />
    </Sheet>
  );
}
