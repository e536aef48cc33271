import Settings from "lucide-react-native/icons/settings";
import { useTranslation } from "react-i18next";
import { useUser } from "../../hooks/useUser";
import { openScreen } from "../../lib/navigation";
import { accountName } from "../../utils/accountName";
import { Avatar, Card, Divider, LinkRow, Screen } from "../ui";
import ActScreen from "./ActScreen";

export default function MyProfileScreen() {
  const { t } = useTranslation();
  const user = useUser();
  if (user.talentId) return <ActScreen talentId={user.talentId} />;
  return (
    <Screen title={t("places.profile")} subtitle={t(`roles.${user.role}`)}>
      <Card>
        <LinkRow
          left={<Avatar name={accountName(user)} tone="done" size={56} />}
          title={accountName(user)}
          subtitle={`${user.displayName} · ${user.email}`}
        />
        <Divider />
        <LinkRow
          icon={Settings}
          title={t("places.settings")}
          subtitle={t("profile:settingsHint")}
          onPress={() => openScreen("/settings")}
        />
      </Card>
    </Screen>
  );
}
