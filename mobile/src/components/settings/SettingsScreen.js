import CreditCard from "lucide-react-native/icons/credit-card";
import LogOut from "lucide-react-native/icons/log-out";
import Trash from "lucide-react-native/icons/trash";
import Wallet from "lucide-react-native/icons/wallet";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useUser } from "../../hooks/useUser";
import { openScreen } from "../../lib/navigation";
import { confirmSignOut } from "../../lib/signOut";
import { AppText, Card, Divider, LinkRow, Screen } from "../ui";
import AccountCard from "./AccountCard";
import DeleteAccountSheet from "./DeleteAccountSheet";
import LanguageCard from "./LanguageCard";
import NotificationsCard from "./NotificationsCard";

export default function SettingsScreen() {
  const { t } = useTranslation("settings");
  const { role } = useUser();
  const [isDeleting, setDeleting] = useState(false);
  const [method, methodIcon, tab] =
    role === "organizer" ? ["cards", CreditCard, "cards"] : ["payout", Wallet, "accounts"];
  return (
    <Screen title={t("common:places.settings")}>
      <AccountCard />
      <Card>
        <LinkRow
          icon={methodIcon}
          tone="violet"
          title={t(`${method}.title`)}
          subtitle={t(`${method}.detail`)}
          onPress={() => openScreen(`/payments?tab=${tab}`)}
        />
      </Card>
      <LanguageCard />
      <NotificationsCard />
      <Card>
        <LinkRow
          icon={LogOut}
          tone="over"
          title={t("common:signOut.action")}
          onPress={confirmSignOut}
        />
        <Divider />
        <LinkRow
          icon={Trash}
          tone="failed"
          title={t("deletion.open")}
          onPress={() => setDeleting(true)}
        />
      </Card>
      <AppText variant="caption" center>
        {t("credits")}
      </AppText>
      {isDeleting ? <DeleteAccountSheet onClose={() => setDeleting(false)} /> : null}
    </Screen>
  );
}
