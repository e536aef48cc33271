import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { colors, sizes } from "../../constants/tokens";
import PillInput from "./fields/PillInput";
import IconButton from "./IconButton";

export default function SearchBox({ label, value, onChangeText, ...props }) {
  const { t } = useTranslation();
  return (
    <PillInput
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      returnKeyType="search"
      autoCorrect={false}
      maxLength={80}
      left={<Search size={sizes.icon} color={colors.muted} />}
      button={
        value ? <IconButton icon={X} label={t("clear")} onPress={() => onChangeText("")} /> : null
      }
      {...props}
    />
  );
}
