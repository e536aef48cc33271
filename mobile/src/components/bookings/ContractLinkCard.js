import FileText from "lucide-react-native/icons/file-text";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/useFormat";
import { useUser } from "../../hooks/useUser";
import { openScreen } from "../../lib/navigation";
import { Card, LinkRow } from "../ui";

export default function ContractLinkCard({ booking }) {
  const { t } = useTranslation("contracts");
  const format = useFormat();
  const { role } = useUser();
  const { contract, freeCancellationUntil, timeZone } = booking;
  const isStillFree =
    booking.actions.includes("cancel") && new Date(freeCancellationUntil) > Date.now();
  return (
    <Card>
      <LinkRow
        lines={3}
        icon={FileText}
        title={t("title")}
        subtitle={
          isStillFree && contract.cancelFeePct > 0
            ? t("freeUntil", {
                context: role,
                until: format.moment(freeCancellationUntil, timeZone),
              })
            : t("version", { version: contract.version })
        }
        onPress={() => openScreen(`/booking/${booking.id}/contract`)}
      />
    </Card>
  );
}
