import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/useFormat";
import { Avatar, Divider, FigureRow, ListCard, StatusPill, Tag } from "../ui";

function StandingPill({ link }) {
  const { t } = useTranslation("roster");
  if (link.payoutIsStuck) return <Tag tone="failed" label={t("card.fixPayout")} />;
  if (link.proposedCommissionPct) return <Tag tone="waiting" label={t("card.rateAsked")} />;
  return <StatusPill kind="link" status={link.status} />;
}

export default function ActCard({ link, onPress }) {
  const { t } = useTranslation("roster");
  const format = useFormat();
  const { stageName, photoUrl, categories, city, ownerUserId, currency } = link.talent;
  const earned = link.earned.length > 0 ? link.earned : [{ amount: 0, currency }];

  return (
    <ListCard
      testID="roster-card"
      title={stageName}
      subtitle={[format.categories(categories), city, !ownerUserId && t("card.managed")]
        .filter(Boolean)
        .join(" · ")}
      left={<Avatar name={stageName} photoUrl={photoUrl} />}
      right={<StandingPill link={link} />}
      onPress={onPress}
    >
      <Divider />
      <FigureRow
        figures={[
          { label: t("card.upcoming"), value: link.upcomingCount },
          { label: t("commission"), value: format.percent(link.commissionPct) },
          {
            label: t("card.earned"),
            value: earned.map((total) => format.money(total.amount, total.currency)).join("\n"),
          },
        ]}
      />
    </ListCard>
  );
}
