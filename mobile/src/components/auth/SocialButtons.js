import { useTranslation } from "react-i18next";
import { useCommand } from "../../hooks/useCommand";
import { useServerConfig } from "../../hooks/useServerConfig";
import { leaveForProvider } from "../../lib/socialSignIn";
import { Button } from "../ui";

export default function SocialButtons() {
  const { t } = useTranslation("auth");
  const { providers } = useServerConfig();
  const leave = useCommand(leaveForProvider);
  return providers.map(({ id, name }) => (
    <Button
      key={id}
      variant="outline"
      label={t("social.continueWith", { name })}
      busy={leave.busy && leave.input === id}
      onPress={() => leave.run(id)}
    />
  ));
}
