import { DAY } from "@talent-booking/domain/time";
import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ChoiceChips, Column, VenueTimeField } from "../ui";

const DAYS_BEFORE = [7, 1, 0];

export default function DeadlineField({ startAt, timeZone }) {
  const { t } = useTranslation("gigs");
  const { setValue } = useFormContext();
  const deadline = useWatch({ name: "bidDeadline" });
  const presets = DAYS_BEFORE.map((count) => ({ count, at: Date.parse(startAt) - count * DAY }))
    .filter(({ at }) => at > Date.now())
    .map(({ count, at }) => ({
      value: new Date(at).toISOString(),
      label: t("form.daysBefore", { count }),
    }));
  return (
    <Column gap={4}>
      <VenueTimeField name="bidDeadline" label={t("form.deadline")} timeZone={timeZone} />
      <ChoiceChips
        label={t("form.deadlinePresets")}
        options={presets}
        value={deadline}
        onChange={(value) =>
          setValue("bidDeadline", value, { shouldDirty: true, shouldValidate: true })
        }
      />
    </Column>
  );
}
