import * as Clipboard from "expo-clipboard";
import Copy from "lucide-react-native/icons/copy";
import { useTranslation } from "react-i18next";
import { showToast } from "../../lib/overlays";
import { serverUrl } from "../../lib/serverUrl";
import { AppText, Button, Card } from "../ui";

export default function FirstInvitation({ code }) {
  const { t } = useTranslation("onboarding");
  async function copy() {
    await Clipboard.setStringAsync(serverUrl(`/invite/${code}`));
    showToast(t("invitation.copied"));
  }
  return (
    <Card label={t("invitation.label")}>
      <AppText variant="hero" selectable testID="invite-code">
        {code}
      </AppText>
      <AppText>{t("invitation.message")}</AppText>
      <Button variant="outline" icon={Copy} label={t("invitation.copy")} onPress={copy} />
    </Card>
  );
}
