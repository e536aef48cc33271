import Bell from "lucide-react-native/icons/bell";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { sizes, space } from "../../constants/tokens";
import { useBadges } from "../../hooks/useBadges";
import { useUser } from "../../hooks/useUser";
import { openScreen } from "../../lib/navigation";
import { accountName } from "../../utils/accountName";
import Avatar from "./Avatar";
import IconButton from "./IconButton";
import Touchable from "./Touchable";

export default function HeaderShortcuts() {
  const { t } = useTranslation();
  const user = useUser();
  const { notifications } = useBadges();
  const label = t("places.notifications");
  return (
    <>
      <IconButton
        icon={Bell}
        size={sizes.navIcon}
        count={notifications}
        label={notifications ? t("withUnread", { label, count: notifications }) : label}
        onPress={() => openScreen("/notifications")}
      />
      <Touchable
        label={t("yourAccount")}
        onPress={() => openScreen(user.role === "talent" ? "/profile" : "/settings")}
        style={styles.account}
      >
        <Avatar name={accountName(user)} tone="done" size={40} />
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  account: { padding: 2, marginLeft: 2, marginRight: space.sm },
});
