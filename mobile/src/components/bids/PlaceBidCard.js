import Info from "lucide-react-native/icons/info";
import Users from "lucide-react-native/icons/users";
import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { obstacleOf } from "../../hooks/useBidForm";
import { useUser } from "../../hooks/useUser";
import { openScreen } from "../../lib/navigation";
import { Banner, Card, Divider, Form } from "../ui";
import ActBidFields from "./ActBidFields";
import BidAsChips from "./BidAsChips";

/** `bidding` comes from `useBidForm`. */
export default function PlaceBidCard({ gig, bidding: { form, chosen, bidders, choose } }) {
  const { t } = useTranslation("bids");
  const hasRoster = useUser().role === "representative";
  if (!hasRoster && bidders.length === 0) return null;
  if (gig.acts.length === 0) {
    const action = { label: t("form.toRoster"), onPress: () => openScreen("/roster") };
    return <Banner icon={Users} message={t("form.noActs")} action={action} />;
  }
  return (
    <Card title={t(hasRoster ? "form.bidAs" : "form.yourBid")}>
      <Form form={form}>
        {hasRoster ? <BidAsChips acts={gig.acts} chosen={chosen} onChange={choose} /> : null}
        {chosen.map((act, index) => (
          <Fragment key={act.id}>
            {index > 0 ? <Divider /> : null}
            {obstacleOf(act) ? (
              <Banner icon={Info} title={act.stageName} message={t(`form.${obstacleOf(act)}`)} />
            ) : (
              <ActBidFields gig={gig} act={act} isOneOfSeveral={chosen.length > 1} />
            )}
          </Fragment>
        ))}
      </Form>
    </Card>
  );
}
