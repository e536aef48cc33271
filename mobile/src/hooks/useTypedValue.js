import { useEffect, useRef, useState } from "react";
import { useController } from "react-hook-form";

/**
 * Binds what a person types to the value that the form holds. `parse` gives `{ value }` or
 * `{ problem }`. When `unit` (a currency, a time zone) changes, the same entry is read again.
 */
export function useTypedValue({ name, parse, print, unit }) {
  const { field, fieldState } = useController({ name });
  const [entry, setEntry] = useState(null);
  const held = JSON.stringify(field.value ?? null);
  const typed = entry?.held === held ? entry.typed : (field.value?.typed ?? print(field.value));

  function enter(next) {
    const { value = null, problem, values } = parse(next);
    const result = problem ? { problem, values, typed: next } : value;
    setEntry({ typed: next, held: JSON.stringify(result) });
    if (JSON.stringify(result) !== held) field.onChange(result);
  }

  const previous = useRef({ unit, typed, held });
  useEffect(() => {
    const before = previous.current;
    previous.current = { unit, typed, held };
    if (before.unit !== unit && before.held === held) enter(before.typed);
  });

  return { typed, enter, field, error: fieldState.error?.message };
}
