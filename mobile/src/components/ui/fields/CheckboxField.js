import { useController } from "react-hook-form";
import Checkbox from "./Checkbox";
import FieldFrame from "./FieldFrame";

export default function CheckboxField({ name, label }) {
  const { field, fieldState } = useController({ name });
  return (
    <FieldFrame error={fieldState.error?.message}>
      <Checkbox label={label} value={field.value} onChange={field.onChange} />
    </FieldFrame>
  );
}
