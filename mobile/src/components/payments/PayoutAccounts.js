import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { useActingFor } from "../../hooks/useActingFor";
import { useUser } from "../../hooks/useUser";
import PaymentMethodSheet from "../onboarding/PaymentMethodSheet";
import TestPaymentsNotice from "../onboarding/TestPaymentsNotice";
import { PagedList } from "../ui";
import { didNotLoad } from "../ui/QueryBoundary";
import PayoutAccountCard from "./PayoutAccountCard";

/** `?fix=` names the act, or the agency by its user's id, whose account form opens at once. */
export default function PayoutAccounts() {
  const { t } = useTranslation("payments");
  const user = useUser();
  const { act, acts, query } = useActingFor();
  const { fix } = useLocalSearchParams();
  const isAgency = user.role === "representative";
  const agencyLabel = t("accounts.agency", { agency: user.agencyName });
  const hasFailed = didNotLoad(query);
  const actToFix = acts.find(({ id }) => id === fix);

  return (
    <>
      <PagedList
        query={query}
        items={act ? [act] : acts}
        header={
          <>
            <TestPaymentsNotice />
            {isAgency && !hasFailed ? <PayoutAccountCard label={agencyLabel} /> : null}
          </>
        }
        renderItem={({ id, stageName }) => (
          <PayoutAccountCard key={id} talentId={id} label={stageName} />
        )}
      />
      {actToFix || (isAgency && fix === user.id) ? (
        <PaymentMethodSheet
          kind="payoutAccount"
          talentId={actToFix?.id}
          subtitle={actToFix?.stageName ?? agencyLabel}
          onClose={() => router.setParams({ fix: undefined })}
        />
      ) : null}
    </>
  );
}
