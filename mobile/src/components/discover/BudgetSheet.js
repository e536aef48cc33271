import { budgetFilterSchema } from "@talent-booking/domain/schemas/discover";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { formResolver } from "../../utils/formResolver";
import { Button, Form, MoneyField, Sheet } from "../ui";

export default function BudgetSheet({ filters, searcher: { act, acts }, onClose }) {
  const { t } = useTranslation("discover");
  const { currency } = act ?? acts[0];
  const form = useForm({
    defaultValues: { minBudget: filters.budgetCurrency === currency ? filters.minBudget : null },
    resolver: formResolver(budgetFilterSchema, (values) => values, t),
  });

  function apply({ minBudget }) {
    filters.change({
      minBudget: minBudget || undefined,
      budgetCurrency: minBudget ? currency : undefined,
    });
    onClose();
  }
  const submit = () => form.handleSubmit(apply)();

  return (
    <Sheet
      title={t("budget.title")}
      onClose={onClose}
      footer={
        <>
          <Button grow variant="outline" label={t("budget.any")} onPress={() => apply({})} />
          <Button grow label={t("filters.show")} onPress={submit} />
        </>
      }
    >
      <Form form={form}>
        <MoneyField
          name="minBudget"
          label={t("budget.label")}
          hint={t("budget.hint")}
          currency={currency}
          onSubmitEditing={submit}
        />
      </Form>
    </Sheet>
  );
}
