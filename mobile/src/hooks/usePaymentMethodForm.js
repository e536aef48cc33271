import { cardSchema, payoutAccountSchema } from "@talent-booking/domain/schemas/payments";
import { paymentMethodApi } from "../services/paymentMethodApi";
import { useSchemaForm } from "./useSchemaForm";
import { useUser } from "./useUser";

/** `kind` is "card" or "payoutAccount". With no `talentId`, the account is the user's own. */
export function usePaymentMethodForm({ kind, talentId, ...options }) {
  const user = useUser();
  const isCard = kind === "card";
  const field = isCard ? "number" : "accountNumber";
  const form = useSchemaForm({
    schema: isCard ? cardSchema : payoutAccountSchema,
    defaultValues: { [field]: "" },
    send: isCard
      ? paymentMethodApi.saveCard
      : (account) => paymentMethodApi.savePayoutAccount(account, talentId ?? user.talentId),
    asksBeforeLeaving: false,
    ...options,
  });
  return { ...form, kind, field };
}
