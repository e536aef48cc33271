import { useController } from "react-hook-form";
import ChoiceChips from "../ChoiceChips";
import FieldFrame from "./FieldFrame";

export default function ChipsField({ name, label, hint, ...props }) {
  const { field, fieldState } = useController({ name });
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <ChoiceChips label={label} value={field.value} onChange={field.onChange} {...props} />
    </FieldFrame>
  );
}
