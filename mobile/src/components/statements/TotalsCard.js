import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/useFormat";
import { useUser } from "../../hooks/useUser";
import { AppText, Card, Divider, Figure, LinkRow, MoneyLines, Row, Tag } from "../ui";

export default function TotalsCard({ totals }) {
  const { t } = useTranslation("statements");
  const format = useFormat();
  const { currency, count, gross, commission, net, inEscrow } = totals;
  const isAgent = useUser().role === "representative";

  return (
    <Card testID="statement-totals">
      <Row spread wrap align="flex-start">
        <Figure
          variant="hero"
          label={t(isAgent ? "yourCommission" : "youEarned")}
          value={format.money(isAgent ? commission : net, currency)}
        />
        <Tag label={t("settled", { count })} />
      </Row>
      <MoneyLines
        currency={currency}
        lines={[
          { label: t("gross"), amount: gross },
          { label: t("commission"), amount: commission, sign: commission > 0 ? "-" : undefined },
        ]}
        total={{ label: t(isAgent ? "netToActs" : "net"), amount: net }}
      />
      <Divider />
      <LinkRow
        icon={ShieldCheck}
        tone="info"
        title={t("inEscrow")}
        subtitle={t("inEscrowHint")}
        right={<AppText variant="amount">{format.money(inEscrow, currency)}</AppText>}
      />
    </Card>
  );
}
