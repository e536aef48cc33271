import { router } from "expo-router";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import Wallet from "lucide-react-native/icons/wallet";
import { useTranslation } from "react-i18next";
import { useActingFor } from "../../hooks/useActingFor";
import { usePaged } from "../../hooks/usePaged";
import { useUser } from "../../hooks/useUser";
import { openScreen } from "../../lib/navigation";
import { paymentApi } from "../../services/paymentApi";
import { Card, EmptyNotice, LinkRow, PagedList } from "../ui";
import PayoutSharesCard from "./PayoutSharesCard";

export default function PayoutList() {
  const { t } = useTranslation("payments");
  const { talentId, acts } = useActingFor();
  const { role } = useUser();
  const payouts = usePaged(["payouts", talentId], (cursor) =>
    paymentApi.payouts({ talentId, cursor }),
  );
  const statements = (
    <Card>
      <LinkRow
        icon={FileSpreadsheet}
        tone="violet"
        title={t("statements")}
        subtitle={t("statementsHint", { context: role })}
        onPress={() => openScreen("/statements")}
      />
    </Card>
  );
  return (
    <PagedList
      query={payouts}
      header={payouts.items.length > 0 && statements}
      extraData={acts}
      renderItem={(payout) => (
        <PayoutSharesCard
          payout={payout}
          isOnRoster={acts.some(({ id }) => id === payout.talentId)}
        />
      )}
      empty={
        <EmptyNotice
          icon={Wallet}
          title={t("noPayouts")}
          message={t("noPayoutsHint")}
          action={{ label: t("seeAccounts"), onPress: () => router.setParams({ tab: "accounts" }) }}
        />
      }
    />
  );
}
