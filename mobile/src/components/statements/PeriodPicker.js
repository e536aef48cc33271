import { statementPeriodSchema } from "@talent-booking/domain/schemas/periods";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ChoiceChips, ClockInput, FieldFrame, Row } from "../ui";

const nameOf = (period, periods) =>
  Object.keys(periods).find(
    (name) => periods[name].from === period.from && periods[name].to === period.to,
  );

/** One of the named `periods`, or any two dates. `onChange` only ever gets a valid period. */
export default function PeriodPicker({ periods, value, onChange }) {
  const { t } = useTranslation("statements");
  const [name, setName] = useState(nameOf(value, periods) ?? "custom");
  const [dates, setDates] = useState(value);
  const isValid = (period) => statementPeriodSchema.safeParse(period).success;

  function changeDates(period) {
    setDates(period);
    if (isValid(period)) onChange(period);
  }

  function choose(chosen) {
    setName(chosen);
    if (periods[chosen]) changeDates(periods[chosen]);
  }

  return (
    <>
      <ChoiceChips
        scroll
        label={t("period")}
        value={name}
        onChange={choose}
        options={[...Object.keys(periods), "custom"].map((key) => ({
          value: key,
          label: t(`periods.${key}`),
        }))}
      />
      {name === "custom" ? (
        <FieldFrame error={!isValid(dates) && t("invalidPeriod")}>
          <Row wrap>
            {["from", "to"].map((end) => (
              <FieldFrame key={end} grow label={t(end)}>
                <ClockInput
                  mode="date"
                  label={t(end)}
                  value={dates[end]}
                  onChange={(date) => changeDates({ ...dates, [end]: date })}
                />
              </FieldFrame>
            ))}
          </Row>
        </FieldFrame>
      ) : null}
    </>
  );
}
