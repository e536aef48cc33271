import FileDown from "lucide-react-native/icons/file-down";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useBooking } from "../../hooks/useBooking";
import { useDocuments } from "../../hooks/useDocuments";
import { useRecord } from "../../hooks/useRecord";
import { bookingApi } from "../../services/bookingApi";
import { DetailSkeleton, IconButton, QueryBoundary, Screen } from "../ui";
import { hasContent } from "../ui/QueryBoundary";
import ContractFooter from "./ContractFooter";
import ContractNotices from "./ContractNotices";
import ContractText from "./ContractText";
import VersionChips from "./VersionChips";

export default function ContractScreen() {
  const { t } = useTranslation("contracts");
  const { shareContract } = useDocuments();
  const query = useBooking();
  const booking = hasContent(query) ? query.data : null;

  const [earlierVersion, setEarlierVersion] = useState(null);
  const earlier = useRecord(
    ["contract", booking?.id, earlierVersion],
    () => bookingApi.contractVersion(booking.id, earlierVersion),
    { enabled: Boolean(booking && earlierVersion) },
  );
  const contract = earlierVersion ? earlier.data : booking?.contract;
  const shown = booking && contract && { ...booking, contract };

  return (
    <Screen
      refreshable
      title={t("title")}
      subtitle={booking && `${booking.talent.stageName} · ${booking.title}`}
      right={
        shown && (
          <IconButton icon={FileDown} label={t("export")} onPress={() => shareContract(shown)} />
        )
      }
      footer={
        !earlierVersion && booking?.actions.includes("edit") && <ContractFooter booking={booking} />
      }
    >
      <QueryBoundary query={query} skeleton={<DetailSkeleton lead="banner" />}>
        {() => (
          <>
            <VersionChips
              latest={booking.contractVersion}
              earlier={earlierVersion}
              onChange={setEarlierVersion}
            />
            <ContractNotices booking={booking} isEarlierVersion={Boolean(earlierVersion)} />
            {shown ? <ContractText booking={shown} /> : <QueryBoundary query={earlier} />}
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
