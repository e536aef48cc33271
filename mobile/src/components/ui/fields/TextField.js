import { useController } from "react-hook-form";
import FieldFrame from "./FieldFrame";
import PillInput from "./PillInput";

export default function TextField({ name, label, hint, grow, ...props }) {
  const { field, fieldState } = useController({ name });
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message} grow={grow}>
      <PillInput
        ref={field.ref}
        label={label}
        value={field.value ?? ""}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        invalid={fieldState.invalid}
        {...props}
      />
    </FieldFrame>
  );
}
