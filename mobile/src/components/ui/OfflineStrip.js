import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { colors, space } from "../../constants/tokens";
import { useDebounced } from "../../hooks/useDebounced";
import { useIsOnline } from "../../lib/connection";
import AppText from "./AppText";

const BACK_ONLINE_MS = 2000;

export default function OfflineStrip() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const wasOnline = useDebounced(isOnline, isOnline ? BACK_ONLINE_MS : 0);
  if (isOnline && wasOnline) return null;
  return (
    <View role="status" style={[styles.strip, isOnline && styles.restored]}>
      <AppText variant="fact" color="onAccent" center>
        {t(isOnline ? "offline.restored" : "offline.strip")}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: space.lg, paddingVertical: 6, backgroundColor: colors.danger },
  restored: { backgroundColor: colors.accentText },
});
