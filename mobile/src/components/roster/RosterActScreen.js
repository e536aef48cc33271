import { useLocalSearchParams } from "expo-router";
import Percent from "lucide-react-native/icons/percent";
import UserMinus from "lucide-react-native/icons/user-minus";
import UserX from "lucide-react-native/icons/user-x";
import Wallet from "lucide-react-native/icons/wallet";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useActActivity } from "../../hooks/useActActivity";
import { useActingFor } from "../../hooks/useActingFor";
import { useEndLink } from "../../hooks/useEndLink";
import { useFormat } from "../../hooks/useFormat";
import { usePayoutAccounts } from "../../hooks/usePaymentMethods";
import { useRecord } from "../../hooks/useRecord";
import { goBack, openScreen } from "../../lib/navigation";
import { rosterApi } from "../../services/rosterApi";
import { findListedRow } from "../../utils/findListedRow";
import PayoutAccountCard from "../payments/PayoutAccountCard";
import { Banner, Button, Card, EmptyNotice, LinkRow, QueryBoundary, Screen } from "../ui";
import { hasContent } from "../ui/QueryBoundary";
import ActCard from "./ActCard";
import ActivityCard from "./ActivityCard";
import ActShortcutsCard from "./ActShortcutsCard";
import ClaimCodeCard from "./ClaimCodeCard";
import CommissionSheet from "./CommissionSheet";
import PublishBanner from "./PublishBanner";

function LostActNotice({ talentId }) {
  const { t } = useTranslation("roster");
  return (
    <EmptyNotice
      icon={UserX}
      tone="over"
      title={t("act.lost.title")}
      message={t("act.lost.message")}
      action={{
        label: t("act.lost.action"),
        variant: "outline",
        onPress: () => openScreen(`/statements?talentId=${talentId}`),
      }}
    />
  );
}

function CommissionCard({ link }) {
  const { t } = useTranslation("roster");
  const format = useFormat();
  const [isEditing, setEditing] = useState(false);
  const { commissionPct, proposedCommissionPct } = link;
  return (
    <Card>
      <LinkRow
        icon={Percent}
        tone={proposedCommissionPct ? "waiting" : "done"}
        title={t("rate.current", { rate: format.percent(commissionPct) })}
        subtitle={
          proposedCommissionPct
            ? t("rate.waiting", { rate: format.percent(proposedCommissionPct) })
            : t("rate.change")
        }
        onPress={() => setEditing(true)}
      />
      {isEditing ? <CommissionSheet link={link} onClose={() => setEditing(false)} /> : null}
    </Card>
  );
}

export default function RosterActScreen() {
  const { t } = useTranslation("roster");
  const { talentId } = useLocalSearchParams();
  const { choose } = useActingFor();
  const query = useRecord(["roster", "link", talentId], () => rosterApi.get(talentId), {
    placeholderData: () => findListedRow(["roster", "list"], talentId, "talentId"),
  });
  const activity = useActActivity(talentId);
  // Asked for now, so that its card does not wait for a second round trip.
  usePayoutAccounts(talentId);
  const name = hasContent(query) ? query.data.talent.stageName : null;
  const ending = useEndLink({ talentId, name, onEnded: goBack });

  function openAsAct(tab) {
    choose(talentId);
    openScreen(tab);
  }

  if (query.error?.code === "not_your_act") {
    return (
      <Screen title={t("act.title")}>
        <LostActNotice talentId={talentId} />
      </Screen>
    );
  }
  return (
    <Screen
      refreshable
      title={name ?? t("act.title")}
      subtitle={name && t("act.subtitle")}
      menu={[
        name && { label: t("act.remove"), icon: UserMinus, danger: true, onPress: ending.run },
      ]}
      footer={
        name && <Button grow label={t("act.findGigs")} onPress={() => openAsAct("/discover")} />
      }
    >
      <QueryBoundary query={query}>
        {(link) => (
          <>
            {link.talent.published ? null : <PublishBanner talentId={talentId} />}
            {link.payoutIsStuck ? (
              <Banner
                tone="failed"
                icon={Wallet}
                title={t("card.fixPayout")}
                message={t("act.payoutStuck")}
              />
            ) : null}
            <ActCard link={link} />
            <ActShortcutsCard talentId={talentId} onOpenTab={openAsAct} />
            <CommissionCard link={link} />
            <PayoutAccountCard talentId={talentId} label={t("payoutAccount")} />
            {link.talent.ownerUserId ? null : <ClaimCodeCard link={link} />}
            <ActivityCard activity={activity} label={t("activity.byYou")} />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
