import Chip from "./Chip";
import ChipRow from "./ChipRow";

/** One of `options`, or with `multiple` an array of them. */
export default function ChoiceChips({ label, options, value, onChange, multiple, scroll }) {
  const isChosen = (option) => (multiple ? value.includes(option) : value === option);
  const toggled = (option) =>
    isChosen(option) ? value.filter((other) => other !== option) : [...value, option];
  return (
    <ChipRow scroll={scroll} role={multiple ? "group" : "radiogroup"} aria-label={label}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role={multiple ? "checkbox" : "radio"}
          label={option.label}
          icon={option.icon}
          short={scroll}
          selected={isChosen(option.value)}
          onPress={() => onChange(multiple ? toggled(option.value) : option.value)}
        />
      ))}
    </ChipRow>
  );
}
