import { useController } from "react-hook-form";
import ClockInput from "./ClockInput";
import FieldFrame from "./FieldFrame";

/** A date or a time with no zone, by `mode`. Null when empty. */
export default function ClockField({ name, mode, label, hint, grow }) {
  const { field, fieldState } = useController({ name });
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message} grow={grow}>
      <ClockInput
        mode={mode}
        label={label}
        value={field.value}
        onChange={(value) => field.onChange(value || null)}
        invalid={fieldState.invalid}
      />
    </FieldFrame>
  );
}
