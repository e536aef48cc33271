import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/useFormat";
import { EXPIRY_PRESETS, expiryOf } from "../../utils/offerDraft";
import { ChipsField, VenueTimeField } from "../ui";

const CHOICES = [...Object.keys(EXPIRY_PRESETS), "custom"];

export default function ExpiryFields({ values }) {
  const { t } = useTranslation("offers");
  const format = useFormat();
  const { timeZone } = values.place;
  const isPreset = values.expiry in EXPIRY_PRESETS;
  const expiresAt = expiryOf(values);
  const hint = expiresAt === values.eventDate ? "expiry.atStart" : "expiry.at";
  return (
    <>
      <ChipsField
        name="expiry"
        label={t("expiry.label")}
        hint={isPreset && t(hint, { moment: format.moment(expiresAt, timeZone) })}
        options={CHOICES.map((value) => ({ value, label: t(`expiry.${value}`) }))}
      />
      {isPreset ? null : (
        <VenueTimeField name="expiresAt" label={t("expiry.moment")} timeZone={timeZone} />
      )}
    </>
  );
}
