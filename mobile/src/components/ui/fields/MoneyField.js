import { amountToText, formatMoney } from "@talent-booking/domain/money";
import { parseAmount } from "@talent-booking/domain/typedNumbers";
import NumberField from "./NumberField";

/** Holds an amount in the currency's minor unit. */
export default function MoneyField({ currency, ...props }) {
  return (
    <NumberField
      inputMode="decimal"
      prefix={formatMoney(0, currency).replace(/[\d\s]/g, "")}
      parse={(text) => parseAmount(text, currency)}
      print={(amount) => amountToText(amount, currency)}
      {...props}
    />
  );
}
