import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/useFormat";
import { AppText, Avatar, Divider, ListCard } from "../ui";
import RateExample from "./RateExample";

/** An agency and its rate, as an act sees them. */
export default function AgencyCard({ agencyName, representativeName, commissionPct, currency }) {
  const { t } = useTranslation("roster");
  const format = useFormat();
  return (
    <ListCard
      title={agencyName}
      subtitle={representativeName}
      left={<Avatar name={agencyName} />}
      right={<AppText variant="figure">{format.percent(commissionPct)}</AppText>}
    >
      <Divider />
      <RateExample commissionPct={commissionPct} currency={currency} label={t("rate.youKeep")} />
    </ListCard>
  );
}
