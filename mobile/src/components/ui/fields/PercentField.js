import { parsePercent } from "@talent-booking/domain/typedNumbers";
import NumberField from "./NumberField";

export default function PercentField(props) {
  return <NumberField inputMode="decimal" unit="%" parse={parsePercent} {...props} />;
}
