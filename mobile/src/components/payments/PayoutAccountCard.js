import Landmark from "lucide-react-native/icons/landmark";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { usePayoutAccounts } from "../../hooks/usePaymentMethods";
import PaymentMethodSheet from "../onboarding/PaymentMethodSheet";
import { Bone, Card, LinkRow, Pulse, QueryBoundary, TextButton } from "../ui";
import ProposedAccount from "./ProposedAccount";

function standingOf(account) {
  if (!account) return { tone: "waiting", hint: "accounts.noneHint" };
  if (account.hasFailed) return { tone: "failed", hint: "accounts.failed" };
  return { tone: "done", hint: "accounts.inUse" };
}

/** Where an act is paid or, with no `talentId`, the agency. `label` heads the card. */
export default function PayoutAccountCard({ talentId, label }) {
  const { t } = useTranslation("payments");
  const accounts = usePayoutAccounts(talentId);
  const [isEditing, setEditing] = useState(false);
  return (
    <Card label={label}>
      <QueryBoundary
        query={accounts}
        compact
        skeleton={
          <Pulse>
            <Bone height={44} />
          </Pulse>
        }
      >
        {({ current, proposed }) => (
          <>
            <LinkRow
              icon={Landmark}
              tone={standingOf(current).tone}
              title={current ? t("accountEnding", { last4: current.last4 }) : t("accounts.none")}
              subtitle={t(standingOf(current).hint)}
              right={
                <TextButton
                  label={t(current ? "accounts.change" : "accounts.add")}
                  onPress={() => setEditing(true)}
                />
              }
            />
            {proposed ? <ProposedAccount talentId={talentId} account={proposed} /> : null}
          </>
        )}
      </QueryBoundary>
      {isEditing ? (
        <PaymentMethodSheet
          kind="payoutAccount"
          talentId={talentId}
          subtitle={label}
          onClose={() => setEditing(false)}
        />
      ) : null}
    </Card>
  );
}
