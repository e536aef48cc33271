import { directoryFilterSchema } from "@talent-booking/domain/schemas/directory";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useUser } from "../../hooks/useUser";
import { formResolver } from "../../utils/formResolver";
import {
  Button,
  CategoryField,
  CityField,
  ClockField,
  CurrencyField,
  Form,
  MoneyField,
  Row,
  Sheet,
  TextField,
} from "../ui";

/** Values that mean something only beside a filter, and are cleared with it. */
const COMPANIONS = { cityId: "place", maxFee: "currency" };

const isBlank = (value) => value == null || value === "";

/** Edits the one filter called `name`. */
export default function DirectoryFilterSheet({ name, filters, onChange, onClose }) {
  const { t } = useTranslation("directory");
  const user = useUser();
  const form = useForm({
    defaultValues: { genre: "", currency: filters.place?.currency ?? user.currency, ...filters },
    resolver: formResolver(
      directoryFilterSchema,
      (values) => (isBlank(values[name]) ? {} : { [name]: values[name] }),
      t,
    ),
  });

  function apply(value) {
    const companion = COMPANIONS[name];
    const unlessBlank = (kept) => (isBlank(value) ? undefined : kept);
    onChange({
      [name]: unlessBlank(value),
      ...(companion && { [companion]: unlessBlank(form.getValues(companion)) }),
    });
    onClose();
  }
  const submit = form.handleSubmit((input) => apply(input[name]));

  const label = t(`filters.${name}.label`);
  const fields = {
    category: <CategoryField />,
    cityId: <CityField label={label} onChoose={(city) => apply(city.id)} />,
    date: <ClockField name="date" mode="date" label={label} />,
    maxFee: (
      <Row wrap align="flex-start">
        <MoneyField grow name="maxFee" label={label} currency={form.watch("currency")} />
        <CurrencyField />
      </Row>
    ),
    genre: <TextField name="genre" label={label} onSubmitEditing={() => submit()} />,
  };

  return (
    <Sheet
      title={t(`filters.${name}.title`)}
      subtitle={t(`filters.${name}.hint`)}
      onClose={onClose}
      footer={
        <>
          <Button grow variant="outline" label={t("common:clear")} onPress={() => apply(null)} />
          <Button grow label={t("apply")} onPress={submit} />
        </>
      }
    >
      <Form form={form}>{fields[name]}</Form>
    </Sheet>
  );
}
