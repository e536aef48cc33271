import { useTranslation } from "react-i18next";
import { contractDocument } from "../documents/contractDocument";
import { invoiceDocument } from "../documents/invoiceDocument";
import { showToast } from "../lib/overlays";
import { sharePdf } from "../lib/sharePdf";
import { useFormat } from "./useFormat";
import { useServerConfig } from "./useServerConfig";

export function useDocuments() {
  const { t } = useTranslation("contracts");
  const { testPayments } = useServerConfig();
  const wording = { t, format: useFormat(), testPayments };
  const fail = () => showToast(t("pdf.failed"), { tone: "failed" });
  const share = (document) => sharePdf(document).catch(fail);
  return {
    shareContract: (booking) => share(contractDocument(booking, wording)),
    // A test invoice that did not say so would pass for a real one.
    shareInvoice: (invoice) =>
      testPayments === null ? fail() : share(invoiceDocument(invoice, wording)),
  };
}
