import { CURRENCY_CODES } from "@talent-booking/domain/currencies";
import { useTranslation } from "react-i18next";
import SelectField from "./SelectField";

const COMMON = ["USD", "EUR", "GBP", "CAD", "MXN", "AUD", "JPY"];

const OPTIONS = [...new Set([...COMMON, ...CURRENCY_CODES])].map((code) => ({
  value: code,
  label: code,
}));

export default function CurrencyField(props) {
  const { t } = useTranslation();
  return <SelectField name="currency" label={t("fields.currency")} options={OPTIONS} {...props} />;
}
