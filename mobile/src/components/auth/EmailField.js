import { useTranslation } from "react-i18next";
import { TextField } from "../ui";

export default function EmailField(props) {
  const { t } = useTranslation("auth");
  return (
    <TextField
      name="email"
      label={t("email")}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
