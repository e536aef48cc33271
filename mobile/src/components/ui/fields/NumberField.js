import { parseWholeNumber } from "@talent-booking/domain/typedNumbers";
import { useFormat } from "../../../hooks/useFormat";
import { useTypedValue } from "../../../hooks/useTypedValue";
import AppText from "../AppText";
import FieldFrame from "./FieldFrame";
import PillInput from "./PillInput";

const affix = (text) =>
  text ? (
    <AppText variant="value" color="muted" style={{ flexShrink: 1 }}>
      {text}
    </AppText>
  ) : null;

/** Holds a number, or null when empty. Whole numbers, unless given another `parse`. */
export default function NumberField({
  name,
  label,
  hint,
  grow,
  prefix,
  unit,
  parse = parseWholeNumber,
  print = String,
  ...props
}) {
  const format = useFormat();
  const { typed, enter, field, error } = useTypedValue({
    name,
    unit: prefix,
    parse: (text) => (text.trim() ? parse(text) : { value: null }),
    print: (value) => (value == null ? "" : format.typable(print(value))),
  });
  return (
    <FieldFrame label={label} hint={hint} error={error} grow={grow}>
      <PillInput
        ref={field.ref}
        label={label}
        value={typed}
        onChangeText={enter}
        onBlur={field.onBlur}
        invalid={Boolean(error)}
        inputMode="numeric"
        left={affix(prefix)}
        right={affix(unit)}
        {...props}
      />
    </FieldFrame>
  );
}
