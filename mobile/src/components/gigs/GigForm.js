import { splitCharge } from "@talent-booking/domain/settlement";
import MapPin from "lucide-react-native/icons/map-pin";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/useFormat";
import { eventFacts } from "../../utils/eventFacts";
import {
  Card,
  CategoryField,
  CurrencyField,
  EventTimeFields,
  Facts,
  Form,
  MoneyField,
  MoneyLines,
  NumberField,
  Row,
  TextField,
} from "../ui";
import DeadlineField from "./DeadlineField";
import VenueFields from "./VenueFields";

/** `bookedGig` has acts, so its time, place and currency are shown and not asked for. */
export default function GigForm({ form, bookedGig }) {
  const { t } = useTranslation("gigs", { keyPrefix: "form" });
  const format = useFormat();
  const [{ timeZone }, startAt, currency, budgetMax, slots] = useWatch({
    control: form.control,
    name: ["place", "startAt", "currency", "budgetMax", "slots"],
  });
  const highestCost = budgetMax > 0 && slots > 0 && splitCharge({ fee: budgetMax }).charge * slots;

  return (
    <Form form={form}>
      <Card title={t("event")}>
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
      {bookedGig ? null : (
        <Card title={t("where")}>
          <VenueFields />
        </Card>
      )}
      <Card title={t(bookedGig ? "whereAndWhen" : "when")}>
        {bookedGig ? (
          <Facts
            items={[
              ...eventFacts(format, bookedGig),
              { icon: MapPin, text: `${bookedGig.venueName}, ${bookedGig.city}` },
            ]}
          />
        ) : (
          <EventTimeFields timeZone={timeZone} />
        )}
        <DeadlineField startAt={startAt} timeZone={timeZone} />
      </Card>
      <Card title={t("budget")}>
        <Row wrap align="flex-start">
          <MoneyField grow name="budgetMin" label={t("budgetMin")} currency={currency} />
          <MoneyField grow name="budgetMax" label={t("budgetMax")} currency={currency} />
        </Row>
        <Row wrap align="flex-start">
          {bookedGig ? null : <CurrencyField grow />}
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
