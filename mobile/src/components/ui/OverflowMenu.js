import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Modal } from "react-native-paper";
import { colors, radii, sizes, space } from "../../constants/tokens";
import { useEscape } from "../../hooks/useEscape";
import { currentMenu } from "../../lib/overlays";
import AppText from "./AppText";
import Touchable from "./Touchable";

const close = () => currentMenu.set(null);

export default function OverflowMenu({ items }) {
  const { t } = useTranslation();
  const besideColumn = Math.max(0, useWindowDimensions().width - sizes.column) / 2;
  useEscape(close);
  return (
    <Modal
      visible
      onDismiss={close}
      overlayAccessibilityLabel={t("close")}
      style={[styles.layer, { paddingRight: besideColumn }]}
      contentContainerStyle={styles.frame}
    >
      <View role="dialog" aria-modal aria-label={t("more")}>
        <View role="menu" aria-label={t("more")}>
          {items.map(({ label, icon: Icon, danger, onPress }) => (
            <Touchable
              key={label}
              role="menuitem"
              style={styles.item}
              onPress={() => {
                close();
                onPress();
              }}
            >
              {Icon ? (
                <Icon size={sizes.icon} color={danger ? colors.danger : colors.body} />
              ) : null}
              <AppText variant="value" color={danger ? "danger" : "title"} style={styles.label}>
                {label}
              </AppText>
            </Touchable>
          ))}
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  layer: { justifyContent: "flex-start", alignItems: "flex-end" },
  frame: {
    minWidth: 220,
    maxWidth: 320,
    marginTop: 56,
    marginRight: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.nested,
    backgroundColor: colors.card,
  },
  item: {
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.lg,
  },
  label: { flexShrink: 1 },
});
