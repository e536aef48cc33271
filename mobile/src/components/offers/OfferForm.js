import { offerSchema } from "@talent-booking/domain/schemas/offers";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/useFormat";
import { useOfferWarnings } from "../../hooks/useOfferWarnings";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { replaceScreen } from "../../lib/navigation";
import { offerApi } from "../../services/offerApi";
import { feeRangeText } from "../../utils/feeRangeText";
import { expiryOf } from "../../utils/offerDraft";
import ChargeLines from "../bids/ChargeLines";
import WarningBanners from "../bids/WarningBanners";
import {
  Avatar,
  Button,
  Card,
  CityField,
  CurrencyField,
  EventTimeFields,
  Form,
  LinkRow,
  MoneyField,
  Row,
  Screen,
  TextField,
} from "../ui";
import ExpiryFields from "./ExpiryFields";
import GigChoice from "./GigChoice";

export default function OfferForm({ act, gigs, draft }) {
  const { t } = useTranslation("offers");
  const format = useFormat();
  const form = useSchemaForm({
    schema: offerSchema,
    defaultValues: draft,
    toInput: (values) => ({ ...values, expiresAt: expiryOf(values) }),
    send: offerApi.send,
    successMessage: t("form.done"),
    onSuccess: (offer) => replaceScreen(`/offer/${offer.id}`),
  });
  const values = form.watch();
  const { gigId, place, amount, currency } = values;
  const warnings = useOfferWarnings(act, values);
  const travels = t("profile:travels", { distance: format.distance(act.travelRadiusKm) });

  function followCity(city) {
    // An amount that is already typed keeps its meaning.
    if (amount === null && !gigId) form.setValue("currency", city.currency);
  }

  return (
    <Screen
      title={t("form.title")}
      footer={<Button grow label={t("form.send")} busy={form.busy} onPress={form.submit} />}
    >
      <Form form={form}>
        <Card>
          <LinkRow
            left={<Avatar name={act.stageName} photoUrl={act.photoUrl} />}
            title={act.stageName}
            subtitle={`${act.city} · ${travels}`}
          />
          {gigs.length > 0 ? <GigChoice form={form} gigs={gigs} /> : null}
        </Card>
        <Card title={t("form.fee")}>
          <Row wrap align="flex-start">
            <MoneyField
              grow
              name="amount"
              label={t("form.amount")}
              currency={currency}
              hint={t("form.usualFee", { range: feeRangeText(act, format, t) })}
            />
            {gigId ? null : <CurrencyField />}
          </Row>
          <WarningBanners warnings={warnings.amount} />
          {Number.isInteger(amount) ? <ChargeLines fee={amount} currency={currency} /> : null}
        </Card>
        <Card title={t("form.event")}>
          <TextField name="title" label={t("form.name")} placeholder={t("form.namePlaceholder")} />
          <TextField name="venueName" label={t("form.venue")} />
          <CityField onChoose={followCity} />
          <WarningBanners warnings={warnings.place} />
          <EventTimeFields startName="eventDate" timeZone={place.timeZone} />
          <WarningBanners warnings={warnings.date} />
          <TextField
            multiline
            name="details"
            label={t("form.details")}
            placeholder={t("form.detailsPlaceholder")}
          />
        </Card>
        <Card>
          <ExpiryFields values={values} />
        </Card>
      </Form>
    </Screen>
  );
}
