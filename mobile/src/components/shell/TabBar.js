import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { TAB_ICONS } from "../../constants/destinations";
import { colors, fonts, sizes } from "../../constants/tokens";
import { useBadges } from "../../hooks/useBadges";
import { refreshQueries } from "../../lib/queryClient";
import { AppText, CountBadge, Touchable } from "../ui";
import TabDisc from "./TabDisc";

export default function TabBar({ state, navigation, insets }) {
  const { t } = useTranslation();
  const { chats } = useBadges();
  const [width, setWidth] = useState(0);
  const active = state.routes[state.index];
  const slot = width / state.routes.length;

  function press(route) {
    // Lists scroll to their top on this event.
    navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
    if (route === active) refreshQueries();
    else navigation.navigate(route.name, route.params);
  }

  return (
    <View
      role="navigation"
      aria-label={t("sections")}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      {width > 0 ? (
        <TabDisc centre={slot * (state.index + 0.5)} icon={TAB_ICONS[active.name]} />
      ) : null}
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route) => {
          const Icon = TAB_ICONS[route.name];
          const isActive = route === active;
          const label = t(`places.${route.name}`);
          const count = route.name === "chat" ? chats : 0;
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isActive}
              label={count ? t("withUnread", { label, count }) : label}
              onPress={() => press(route)}
              style={styles.tab}
            >
              <View style={isActive && styles.underDisc}>
                <Icon size={sizes.navIcon} color={colors.muted} />
                <CountBadge count={count} style={styles.badge} />
              </View>
              <AppText
                variant="fact"
                color={isActive ? "accentText" : "muted"}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
                style={[styles.label, isActive && styles.activeLabel]}
              >
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, borderColor: colors.outline, backgroundColor: colors.card },
  tabs: { height: 74, flexDirection: "row" },
  tab: { flex: 1, alignItems: "center", gap: 6, paddingTop: 16 },
  underDisc: { opacity: 0 },
  badge: { position: "absolute", top: -6, left: 14 },
  label: { fontSize: 11 },
  activeLabel: { fontFamily: fonts.heavy },
});
