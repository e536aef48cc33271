import { changedTerms, TERM_NAMES } from "@talent-booking/domain/contracts";
import { savedTermsSchema, termsSchema } from "@talent-booking/domain/schemas/bookings";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { goBack } from "../lib/navigation";
import { askToConfirm, showToast } from "../lib/overlays";
import { bookingApi } from "../services/bookingApi";
import { useSchemaForm } from "./useSchemaForm";

/**
 * Edits a booking's terms. Only what this user changed is sent, so that edits made by the
 * other side meanwhile (`theirChanges`) are kept.
 */
export function useTermsForm(booking, { keepsForNextTime }) {
  const { t } = useTranslation("contracts");
  const { contract } = booking;
  const [opened] = useState(contract);
  const ownChanges = (terms) => changedTerms(opened, terms);

  const form = useSchemaForm({
    schema: termsSchema,
    defaultValues: Object.fromEntries(TERM_NAMES.map((term) => [term, opened[term]])),
    confirm: (terms) =>
      ownChanges(terms).length === 0 ||
      contract.signatures.length === 0 ||
      askToConfirm({
        title: t("editor.clears.title"),
        message: t(
          booking.status === "awaiting_payment"
            ? "editor.clears.withInvoice"
            : "editor.clears.message",
          {
            version: contract.version + 1,
          },
        ),
        confirmLabel: t("editor.clears.action"),
      }),
    async send(terms) {
      const changes = ownChanges(terms).map(({ term, after }) => [term, after]);
      if (keepsForNextTime) await bookingApi.saveTerms(savedTermsSchema.parse(terms));
      if (changes.length === 0) return null;
      return bookingApi.editContract(booking.id, {
        version: contract.version,
        ...Object.fromEntries(changes),
      });
    },
    onSuccess(edited) {
      if (edited) showToast(t("editor.saved", { version: edited.contractVersion }));
      else if (keepsForNextTime) showToast(t("editor.kept"));
      goBack();
    },
  });

  return { form, theirChanges: changedTerms(opened, contract) };
}
