import { toBasisPoints } from "@talent-booking/domain/money";
import { termsSchema } from "@talent-booking/domain/schemas/bookings";
import { splitCharge } from "@talent-booking/domain/settlement";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useUser } from "../../hooks/useUser";
import { chargeFor } from "../../utils/chargeLines";
import ChargeLines from "../payments/ChargeLines";
import PayoutLines from "../payments/PayoutLines";
import { AppText, Card, MoneyField, PercentField, Row } from "../ui";

const priceSchema = termsSchema.pick({ fee: true, depositPct: true });

export default function FeeFields({ booking }) {
  const { t } = useTranslation("contracts");
  const isOrganizer = useUser().role === "organizer";
  const { currency } = booking;
  const { commissionPct } = booking.money;
  const price = priceSchema.safeParse(useWatch()).data;
  return (
    <Card>
      <Row gap={12} align="flex-start">
        <MoneyField grow name="fee" label={t("terms.fee")} currency={currency} />
        <PercentField grow name="depositPct" label={t("terms.depositPct")} />
      </Row>
      <AppText variant="caption">{t("editor.depositHint")}</AppText>
      {price && isOrganizer ? <ChargeLines charge={chargeFor(price)} currency={currency} /> : null}
      {price && !isOrganizer ? (
        <PayoutLines
          {...splitCharge({ fee: price.fee, commissionBp: toBasisPoints(commissionPct) })}
          gross={price.fee}
          commissionPct={commissionPct}
          currency={currency}
          stageName={booking.talent.stageName}
        />
      ) : null}
    </Card>
  );
}
