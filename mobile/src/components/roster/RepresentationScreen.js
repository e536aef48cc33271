import Handshake from "lucide-react-native/icons/handshake";
import { useTranslation } from "react-i18next";
import { useActActivity } from "../../hooks/useActActivity";
import { useActingFor } from "../../hooks/useActingFor";
import { useEndLink } from "../../hooks/useEndLink";
import { usePayoutAccounts } from "../../hooks/usePaymentMethods";
import { useRecord } from "../../hooks/useRecord";
import { useUser } from "../../hooks/useUser";
import { openScreen } from "../../lib/navigation";
import { rosterApi } from "../../services/rosterApi";
import PayoutAccountCard from "../payments/PayoutAccountCard";
import { Button, Card, EmptyNotice, QueryBoundary, Screen, SectionLabel } from "../ui";
import ActivityCard from "./ActivityCard";
import AgencyCard from "./AgencyCard";
import CodeForm from "./CodeForm";
import LeftPendingCard from "./LeftPendingCard";
import PowersCard from "./PowersCard";
import ProposedRateCard from "./ProposedRateCard";

function JoinCard() {
  const { t } = useTranslation("roster");
  return (
    <Card>
      <EmptyNotice compact icon={Handshake} title={t("own.none")} message={t("own.noneHint")} />
      <CodeForm onFound={({ code }) => openScreen(`/invite/${code}`)} />
    </Card>
  );
}

function LeaveButton({ link }) {
  const { t } = useTranslation("roster");
  const { run, busy } = useEndLink({ talentId: link.talentId, name: link.agencyName });
  return <Button variant="dangerOutline" label={t("own.leave")} busy={busy} onPress={run} />;
}

export default function RepresentationScreen() {
  const { t } = useTranslation("roster");
  const { talentId, currency } = useUser();
  const query = useRecord(["me", "representation"], rosterApi.representation);
  const activity = useActActivity(talentId);
  // Asked for now, so that its card does not wait for a second round trip.
  usePayoutAccounts(talentId);
  useActingFor();

  return (
    <Screen refreshable title={t("common:places.representation")}>
      <QueryBoundary query={query}>
        {({ link, leftPending }) => (
          <>
            {leftPending.length > 0 ? <SectionLabel label={t("leftPending.label")} /> : null}
            {leftPending.map((item) => (
              <LeftPendingCard key={item.id} item={item} />
            ))}
            {link?.proposedCommissionPct ? <ProposedRateCard link={link} /> : null}
            {link ? <AgencyCard {...link} currency={currency} /> : <JoinCard />}
            {link ? <PayoutAccountCard talentId={talentId} label={t("payoutAccount")} /> : null}
            <ActivityCard activity={activity} label={t("activity.forYou")} />
            {link ? <PowersCard /> : null}
            {link ? <LeaveButton link={link} /> : null}
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
