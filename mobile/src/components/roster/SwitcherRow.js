import Check from "lucide-react-native/icons/check";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { colors, radii, sizes, space } from "../../constants/tokens";
import { isTextLarge } from "../../lib/largeText";
import { AppText, Tag, Touchable } from "../ui";

export default function SwitcherRow({ label, avatar, count, isChosen, onPress }) {
  const { t } = useTranslation("roster");
  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      label={count ? t("switcher.withNeeds", { name: label, count }) : label}
      onPress={onPress}
      style={[styles.row, isChosen && styles.chosen]}
    >
      {avatar}
      <AppText variant="value" numberOfLines={isTextLarge ? 3 : 1} style={styles.name}>
        {label}
      </AppText>
      {count ? <Tag tone="waiting" label={String(count)} /> : null}
      {isChosen ? <Check size={sizes.icon} color={colors.accentText} /> : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.target,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: 10,
    borderRadius: radii.nested,
  },
  chosen: { backgroundColor: colors.tint },
  name: { flex: 1 },
});
