import LocateFixed from "lucide-react-native/icons/locate-fixed";
import { useState } from "react";
import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { readDevicePosition } from "../../lib/devicePosition";
import { showToast } from "../../lib/overlays";
import { Button, CityField, FieldFrame, NumberField, Row, TextField } from "../ui";

const DEGREES = /^[-+]?\d+(\.\d*)?$/;

function parseDegrees(text) {
  const plain = text.trim().replace(",", ".").replace("−", "-");
  return DEGREES.test(plain) ? { value: Number(plain) } : { problem: "notANumber" };
}

// The numeric keypads have no minus sign.
const COORDINATE = {
  parse: parseDegrees,
  inputMode: undefined,
  keyboardType: "numbers-and-punctuation",
  grow: true,
};

export default function VenueFields() {
  const { t } = useTranslation("gigs", { keyPrefix: "form" });
  const { setValue, getValues } = useFormContext();
  const [isLocating, setLocating] = useState(false);

  function moveTo({ lat, lng }) {
    const options = { shouldDirty: true, shouldValidate: true };
    setValue("lat", Number(lat.toFixed(5)), options);
    setValue("lng", Number(lng.toFixed(5)), options);
  }

  function followCity(city) {
    moveTo(city);
    // An amount that is already typed keeps its meaning.
    if (getValues("budgetMax") === null) setValue("currency", city.currency);
  }

  async function locate() {
    setLocating(true);
    const position = await readDevicePosition();
    setLocating(false);
    if (position) moveTo(position);
    else showToast(t("noPosition"), { tone: "failed" });
  }

  return (
    <>
      <TextField name="venueName" label={t("venue")} autoCapitalize="words" />
      <CityField onChoose={followCity} />
      <FieldFrame hint={t("coordinatesHint")}>
        <Row wrap align="flex-start">
          <NumberField name="lat" label={t("latitude")} {...COORDINATE} />
          <NumberField name="lng" label={t("longitude")} {...COORDINATE} />
        </Row>
      </FieldFrame>
      <Button
        compact
        variant="outline"
        icon={LocateFixed}
        label={t("usePosition")}
        busy={isLocating}
        onPress={locate}
      />
    </>
  );
}
