import { useTranslation } from "react-i18next";
import { contractDocument } from "../documents/contractDocument";
import { invoiceDocument } from "../documents/invoiceDocument";
import { showToast } from "../lib/overlays";
import { sharePdf } from "../lib/sharePdf";
import { useFormat } from "./useFormat";
import { useServerConfig } from "./useServerConfig";

export function useDocuments() {
  const { t } = useTranslation("contracts");
  const wording = { t, format: useFormat(), testPayments: useServerConfig().testPayments };
  const share = (document) =>
    sharePdf(document).catch(() => showToast(t("pdf.failed"), { tone: "failed" }));
  return {
    shareContract: (booking) => share(contractDocument(booking, wording)),
    shareInvoice: (invoice) => share(invoiceDocument(invoice, wording)),
  };
}
