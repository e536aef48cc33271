import { colors, sizes } from "../../../constants/tokens";
import AppText from "../AppText";
import Touchable from "../Touchable";
import { pillStyles } from "./pillStyles";

/** Looks like an input, and opens a picker. */
export default function PillButton({ text, placeholder, icon: Icon, isOpen, invalid, ...props }) {
  return (
    <Touchable
      aria-expanded={isOpen}
      aria-valuetext={text}
      style={[pillStyles.pill, isOpen && pillStyles.focused, invalid && pillStyles.invalid]}
      {...props}
    >
      <AppText numberOfLines={1} style={[pillStyles.text, !text && { color: colors.muted }]}>
        {text || placeholder}
      </AppText>
      <Icon size={sizes.icon} color={colors.muted} />
    </Touchable>
  );
}
