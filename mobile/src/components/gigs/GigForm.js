import { splitCharge } from "@talent-booking/domain/settlement";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
  Card,
  CategoryField,
  CurrencyField,
  EventTimeFields,
  Form,
  MoneyField,
  MoneyLines,
  NumberField,
  Row,
  TextField,
} from "../ui";
import DeadlineField from "./DeadlineField";
import VenueFields from "./VenueFields";

export default function GigForm({ form }) {
  const { t } = useTranslation("gigs", { keyPrefix: "form" });
  const [{ timeZone }, startAt, currency, budgetMax, slots] = useWatch({
    control: form.control,
    name: ["place", "startAt", "currency", "budgetMax", "slots"],
  });
  const highestCost = budgetMax > 0 && slots > 0 && splitCharge({ fee: budgetMax }).charge * slots;

  return (
    <Form form={form}>
      <Card label={t("event")}>
        <TextField name="title" label={t("title")} placeholder={t("titlePlaceholder")} />
        <CategoryField />
        <TextField
          name="description"
          label={t("description")}
          placeholder={t("descriptionPlaceholder")}
          multiline
        />
        <TextField
          name="requirements"
          label={t("requirements")}
          placeholder={t("requirementsPlaceholder")}
          multiline
        />
      </Card>
      <Card label={t("where")}>
        <VenueFields />
      </Card>
      <Card label={t("when")}>
        <EventTimeFields timeZone={timeZone} />
        <DeadlineField startAt={startAt} timeZone={timeZone} />
      </Card>
      <Card label={t("budget")}>
        <Row align="flex-start">
          <MoneyField grow name="budgetMin" label={t("budgetMin")} currency={currency} />
          <MoneyField grow name="budgetMax" label={t("budgetMax")} currency={currency} />
        </Row>
        <Row align="flex-start">
          <CurrencyField grow />
          <NumberField grow name="slots" label={t("slots")} hint={t("slotsHint")} />
        </Row>
        {highestCost ? (
          <MoneyLines
            currency={currency}
            total={{ label: t("highestCost"), amount: highestCost }}
          />
        ) : null}
      </Card>
    </Form>
  );
}
