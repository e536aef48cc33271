import { useTranslation } from "react-i18next";
import { useServerConfigQuery } from "../../hooks/useServerConfig";
import { Form, QueryBoundary, Spinner, TextField } from "../ui";
import TestPaymentsNotice from "./TestPaymentsNotice";

const TEST_NUMBERS = {
  card: { works: "4242 4242 4242 4242", fails: "4000 0000 0000 0002" },
  payoutAccount: { works: "000123456789", fails: "000111111116" },
};

/** The fields of a `usePaymentMethodForm` form. */
export default function PaymentMethodForm({ form }) {
  const { t } = useTranslation("onboarding");
  const { kind, field } = form;
  const fillIn = () => form.setValue(field, TEST_NUMBERS[kind].works, { shouldValidate: true });
  const config = useServerConfigQuery();
  // Nobody should type a real number before knowing that payments are only a test.
  if (!config.data) return <QueryBoundary query={config} compact skeleton={<Spinner />} />;
  return (
    <Form form={form}>
      <TestPaymentsNotice
        message={t(`${kind}.testNumbers`, TEST_NUMBERS[kind])}
        action={{ label: t("testPayments.fillIn"), onPress: fillIn }}
      />
      <TextField
        name={field}
        label={t(`${kind}.field`)}
        hint={t("lastFourOnly")}
        inputMode={kind === "card" ? "numeric" : "text"}
        autoComplete="off"
        autoCorrect={false}
        onSubmitEditing={form.submit}
      />
    </Form>
  );
}
