import { Switch } from "react-native-paper";
import { colors } from "../../../constants/tokens";
import LinkRow from "../LinkRow";

export default function SwitchRow({ label, hint, value, onChange, disabled, ...props }) {
  return (
    <LinkRow
      title={label}
      subtitle={hint}
      right={
        <Switch
          aria-label={label}
          value={Boolean(value)}
          onValueChange={onChange}
          disabled={disabled}
          color={colors.accent}
          hitSlop={12}
        />
      }
      {...props}
    />
  );
}
