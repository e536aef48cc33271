import { shareOf, toBasisPoints } from "@talent-booking/domain/money";
import { termsSchema } from "@talent-booking/domain/schemas/bookings";
import { freeCancellationUntil } from "@talent-booking/domain/settlement";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/useFormat";
import { AppText, Card, NumberField, PercentField } from "../ui";

const ruleSchema = termsSchema.pick({ fee: true, cancelWindowHours: true, cancelFeePct: true });

export default function CancellationFields({ booking }) {
  const { t } = useTranslation("contracts");
  const format = useFormat();
  const rule = ruleSchema.safeParse(useWatch()).data;

  function effectOf({ fee, cancelWindowHours, cancelFeePct }) {
    if (cancelWindowHours === 0 || cancelFeePct === 0) return t("editor.alwaysFree");
    const until = freeCancellationUntil(booking.performanceAt, cancelWindowHours);
    return t("editor.cancellingCosts", {
      until: format.moment(until, booking.timeZone),
      amount: format.money(shareOf(fee, toBasisPoints(cancelFeePct)), booking.currency),
    });
  }

  return (
    <Card>
      <NumberField
        name="cancelWindowHours"
        label={t("terms.cancelWindowHours")}
        unit={t("editor.hours")}
        hint={t("editor.windowHint")}
      />
      <PercentField name="cancelFeePct" label={t("terms.cancelFeePct")} />
      {rule ? <AppText variant="caption">{effectOf(rule)}</AppText> : null}
    </Card>
  );
}
