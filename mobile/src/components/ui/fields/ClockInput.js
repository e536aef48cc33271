import DateTimePicker from "@react-native-community/datetimepicker";
import { toVenueTime } from "@talent-booking/domain/time";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import Clock from "lucide-react-native/icons/clock";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Platform } from "react-native";
import { colors } from "../../../constants/tokens";
import { useFormat } from "../../../hooks/useFormat";
import Button from "../Button";
import Sheet from "../Sheet";
import PillButton from "./PillButton";

/** A date ("2027-06-12") or a time ("19:00"). The picker runs in UTC, where no hour is skipped. */
export default function ClockInput({ mode, label, value, onChange, invalid }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [draft, setDraft] = useState(null);
  const isDate = mode === "date";

  function open() {
    Keyboard.dismiss();
    const today = toVenueTime(Date.now(), format.deviceZone).date;
    setDraft(new Date(isDate ? `${value || today}T12:00Z` : `${today}T${value || "19:00"}Z`));
  }

  function close(picked) {
    setDraft(null);
    if (picked) onChange(toVenueTime(picked, "UTC")[mode]);
  }

  const picker = { mode, value: draft, timeZoneName: "UTC" };
  return (
    <>
      <PillButton
        label={label}
        text={value && (isDate ? format.date(value) : format.wallClock(value))}
        placeholder={t("fields.choose")}
        icon={isDate ? CalendarDays : Clock}
        isOpen={Boolean(draft)}
        invalid={invalid}
        onPress={open}
      />
      {draft && Platform.OS === "android" ? (
        <DateTimePicker
          {...picker}
          onChange={({ type }, picked) => close(type === "set" && picked)}
        />
      ) : null}
      {draft && Platform.OS === "ios" ? (
        <Sheet
          title={label}
          onClose={close}
          footer={<Button grow label={t("done")} onPress={() => close(draft)} />}
        >
          <DateTimePicker
            {...picker}
            display={isDate ? "inline" : "spinner"}
            locale={format.locale}
            accentColor={colors.accentText}
            style={{ alignSelf: "center" }}
            onChange={(_event, picked) => setDraft(picked)}
          />
        </Sheet>
      ) : null}
    </>
  );
}
