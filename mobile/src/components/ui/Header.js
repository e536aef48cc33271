import ChevronLeft from "lucide-react-native/icons/chevron-left";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Menu from "lucide-react-native/icons/menu";
import { DrawerActions, useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, sizes, space } from "../../constants/tokens";
import { isTextLarge } from "../../lib/largeText";
import { goBack } from "../../lib/navigation";
import { currentMenu } from "../../lib/overlays";
import AppText from "./AppText";
import HeaderShortcuts from "./HeaderShortcuts";
import IconButton from "./IconButton";
import Row from "./Row";

const FIT = { numberOfLines: isTextLarge ? 2 : 1, maxFontSizeMultiplier: 1.4 };

export default function Header({ isTab, title, subtitle, right, menu = [], onBack = goBack }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const menuItems = menu.filter(Boolean);
  const hasTrailing = isTab || right || menuItems.length > 0;
  const openDrawer = () => navigation.dispatch(DrawerActions.openDrawer());
  const leading = isTab
    ? { icon: Menu, label: t("openMenu"), onPress: openDrawer }
    : onBack && { icon: ChevronLeft, label: t("back"), onPress: onBack };

  return (
    <View style={[styles.header, { paddingTop: top }]}>
      <Row gap={2} style={styles.bar}>
        {leading ? <IconButton size={sizes.navIcon} color={colors.title} {...leading} /> : null}
        <View style={[styles.titles, !leading && styles.alone, !hasTrailing && styles.last]}>
          <AppText variant="title" role="heading" aria-level={1} {...FIT}>
            {title ?? t("appName")}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" {...FIT}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {right}
        {menuItems.length > 0 ? (
          <IconButton
            icon={Ellipsis}
            label={t("more")}
            onPress={() => currentMenu.set(menuItems)}
          />
        ) : null}
        {isTab ? <HeaderShortcuts /> : null}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { borderBottomWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  bar: { minHeight: 66, paddingHorizontal: 6, paddingVertical: space.xs },
  titles: { flex: 1 },
  alone: { paddingLeft: 10 },
  last: { paddingRight: 10 },
});
