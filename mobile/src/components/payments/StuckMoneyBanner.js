import Wallet from "lucide-react-native/icons/wallet";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/useFormat";
import { usePayoutAccounts } from "../../hooks/usePaymentMethods";
import { useUser } from "../../hooks/useUser";
import { openScreen } from "../../lib/navigation";
import PaymentMethodSheet from "../onboarding/PaymentMethodSheet";
import { Banner } from "../ui";

function obstacleTo(status, { current, proposed }, user) {
  if (status === "pending" && current) return null;
  if (proposed) return user.role === "talent" ? "approve" : "awaitsOwner";
  return status === "failed" ? "failed" : "missing";
}

/** An unpaid share of an act or, with no `talentId`, of the agency, and how to get it moving. */
export default function StuckMoneyBanner({ talentId, status, amount, currency }) {
  const { t } = useTranslation("payments");
  const format = useFormat();
  const user = useUser();
  const accounts = usePayoutAccounts(talentId).data;
  const [isFixing, setFixing] = useState(false);
  const obstacle = accounts && obstacleTo(status, accounts, user);
  if (!obstacle) return null;

  const remedy = () =>
    obstacle === "approve" ? openScreen("/payments?tab=accounts") : setFixing(true);
  const share = t(talentId ? "stuck.payout" : "stuck.commission", {
    amount: format.money(amount, currency),
  });
  return (
    <>
      <Banner
        tone={status === "failed" ? "failed" : "waiting"}
        icon={Wallet}
        title={t(`stuck.${status}Title`, { share })}
        message={t(`stuck.${obstacle}.message`)}
        action={
          obstacle !== "awaitsOwner" && { label: t(`stuck.${obstacle}.action`), onPress: remedy }
        }
      />
      {isFixing ? (
        <PaymentMethodSheet
          kind="payoutAccount"
          talentId={talentId}
          onClose={() => setFixing(false)}
        />
      ) : null}
    </>
  );
}
