import { useTranslation } from "react-i18next";
import { TextField } from "../ui";

export default function CodeField(props) {
  const { t } = useTranslation("auth");
  return (
    <TextField
      name="code"
      label={t("code")}
      inputMode="numeric"
      autoComplete="one-time-code"
      {...props}
    />
  );
}
