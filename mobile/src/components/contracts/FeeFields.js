import { termsSchema } from "@talent-booking/domain/schemas/bookings";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { AppText, Card, MoneyField, PercentField, Row } from "../ui";
import PriceLines from "./PriceLines";

const priceSchema = termsSchema.pick({ fee: true, depositPct: true });

export default function FeeFields({ booking }) {
  const { t } = useTranslation("contracts");
  const price = priceSchema.safeParse(useWatch()).data;
  return (
    <Card>
      <Row wrap gap={12} align="flex-start">
        <MoneyField grow name="fee" label={t("terms.fee")} currency={booking.currency} />
        <PercentField grow name="depositPct" label={t("terms.depositPct")} />
      </Row>
      <AppText variant="caption">{t("editor.depositHint")}</AppText>
      {price ? <PriceLines booking={booking} terms={price} /> : null}
    </Card>
  );
}
