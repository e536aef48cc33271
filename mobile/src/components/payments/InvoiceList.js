import CalendarDays from "lucide-react-native/icons/calendar-days";
import FileDown from "lucide-react-native/icons/file-down";
import Receipt from "lucide-react-native/icons/receipt";
import Undo2 from "lucide-react-native/icons/undo-2";
import { useTranslation } from "react-i18next";
import { useActingFor } from "../../hooks/useActingFor";
import { useDocuments } from "../../hooks/useDocuments";
import { useFindWork } from "../../hooks/useFindWork";
import { useFormat } from "../../hooks/useFormat";
import { usePaged } from "../../hooks/usePaged";
import { useUser } from "../../hooks/useUser";
import { openScreen } from "../../lib/navigation";
import { paymentApi } from "../../services/paymentApi";
import { EmptyNotice, IconButton, ListCard, PagedList, Row, StatusPill } from "../ui";

export default function InvoiceList() {
  const { t } = useTranslation("payments");
  const format = useFormat();
  const { shareInvoice } = useDocuments();
  const { talentId } = useActingFor();
  const invoices = usePaged(["invoices", talentId], (cursor) =>
    paymentApi.invoices({ talentId, cursor }),
  );
  const findWork = useFindWork();
  const { role } = useUser();

  const partiesOf = ({ number, stageName, organizerName }) =>
    [
      number,
      role !== "organizer" && t("billedTo", { organizer: organizerName }),
      role !== "talent" && stageName,
    ]
      .filter(Boolean)
      .join(" · ");

  const invoiceCard = (invoice) => (
    <ListCard
      testID="invoice-card"
      title={invoice.title}
      subtitle={partiesOf(invoice)}
      corner={
        <IconButton
          icon={FileDown}
          label={t("exportNumber", { number: invoice.number })}
          onPress={() => shareInvoice(invoice)}
        />
      }
      facts={[
        { icon: CalendarDays, text: format.day(invoice.issuedAt, invoice.timeZone) },
        invoice.refundedAmount > 0 && {
          icon: Undo2,
          text: t("refundedAmount", {
            amount: format.money(invoice.refundedAmount, invoice.currency),
          }),
        },
      ]}
      amount={format.money(invoice.total, invoice.currency)}
      onPress={() => openScreen(`/booking/${invoice.bookingId}`)}
    >
      <Row>
        <StatusPill kind="invoice" status={invoice.status} />
      </Row>
    </ListCard>
  );

  return (
    <PagedList
      query={invoices}
      renderItem={invoiceCard}
      empty={
        <EmptyNotice
          icon={Receipt}
          title={t("noInvoices")}
          message={t("noInvoicesHint")}
          action={findWork}
        />
      }
    />
  );
}
