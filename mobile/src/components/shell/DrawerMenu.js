import { useDrawerStatus } from "@react-navigation/drawer";
import { usePathname } from "expo-router";
import LogOut from "lucide-react-native/icons/log-out";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { DRAWER_ROWS } from "../../constants/destinations";
import { space } from "../../constants/tokens";
import { useUser } from "../../hooks/useUser";
import { openScreen } from "../../lib/navigation";
import { offstage } from "../../lib/platformStyles";
import { confirmSignOut } from "../../lib/signOut";
import { accountName } from "../../utils/accountName";
import ActSwitcher from "../roster/ActSwitcher";
import { AppText, Divider } from "../ui";
import DrawerRow from "./DrawerRow";

export default function DrawerMenu({ onClose }) {
  const { t } = useTranslation();
  const user = useUser();
  const pathname = usePathname();
  const { top, bottom } = useSafeAreaInsets();
  const isOpen = useDrawerStatus() === "open";
  const isRepresentative = user.role === "representative";

  return (
    <View
      role="dialog"
      aria-modal={isOpen}
      aria-label={t("menu")}
      style={[styles.menu, { paddingTop: top, paddingBottom: bottom }, !isOpen && offstage]}
    >
      <ScrollView
        role="navigation"
        aria-label={t("menu")}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.fill}
      >
        <View style={styles.account}>
          <AppText variant="title" numberOfLines={2}>
            {accountName(user)}
          </AppText>
          {isRepresentative ? null : <AppText variant="caption">{t(`roles.${user.role}`)}</AppText>}
        </View>
        {isRepresentative ? <ActSwitcher onChosen={() => onClose()} /> : null}
        <Divider />
        <View style={styles.rows}>
          {DRAWER_ROWS.filter(({ roles }) => !roles || roles.includes(user.role)).map(
            ({ name, icon }) => (
              <DrawerRow
                key={name}
                icon={icon}
                label={t(`places.${name}`)}
                isActive={pathname === `/${name}`}
                onPress={() => {
                  onClose();
                  openScreen(`/${name}`);
                }}
              />
            ),
          )}
        </View>
        <Divider />
        <DrawerRow danger icon={LogOut} label={t("signOut.action")} onPress={confirmSignOut} />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  menu: { flex: 1 },
  account: { gap: 2, paddingHorizontal: 22, paddingTop: 26, paddingBottom: 14 },
  fill: { flexGrow: 1 },
  rows: { flexGrow: 1, paddingVertical: space.sm },
});
