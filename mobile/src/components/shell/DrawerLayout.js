import { Drawer } from "expo-router/drawer";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";
import { colors, radii } from "../../constants/tokens";
import DrawerMenu from "./DrawerMenu";
import DrawerScene from "./DrawerScene";

export default function DrawerLayout() {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  return (
    <Drawer
      drawerContent={({ navigation }) => <DrawerMenu onClose={navigation.closeDrawer} />}
      screenLayout={({ children }) => <DrawerScene>{children}</DrawerScene>}
      screenOptions={{
        headerShown: false,
        drawerType: "front",
        overlayColor: colors.scrim,
        overlayAccessibilityLabel: t("closeMenu"),
        drawerStyle: [styles.drawer, { width: Math.min(320, Math.round(width * 0.78)) }],
      }}
    />
  );
}

const styles = StyleSheet.create({
  drawer: {
    overflow: "hidden",
    borderTopRightRadius: radii.tile,
    borderBottomRightRadius: radii.tile,
  },
});
