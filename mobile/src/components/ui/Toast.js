import Bell from "lucide-react-native/icons/bell";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, radii, shadows, sizes, space, tones } from "../../constants/tokens";
import { hideToast } from "../../lib/overlays";
import AppText from "./AppText";
import Touchable from "./Touchable";

const TONE_ICONS = { done: CircleCheck, info: Bell };

export default function Toast({ message, detail, tone, onPress }) {
  const { top } = useSafeAreaInsets();
  const Icon = TONE_ICONS[tone] ?? CircleAlert;
  const Pill = onPress ? Touchable : View;
  const open = () => {
    hideToast();
    onPress();
  };
  return (
    <View role="alert" style={[styles.layer, { top: top + space.sm }]}>
      <Pill onPress={onPress && open} style={[styles.pill, !onPress && styles.passive]}>
        <Icon size={sizes.icon} color={tones[tone].text} style={styles.icon} />
        <View style={styles.text}>
          <AppText variant="value">{message}</AppText>
          {detail ? (
            <AppText variant="caption" numberOfLines={2}>
              {detail}
            </AppText>
          ) : null}
        </View>
      </Pill>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: "absolute",
    left: sizes.control,
    right: sizes.control,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  pill: {
    minHeight: sizes.control,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  passive: { pointerEvents: "none" },
  icon: { flexShrink: 0 },
  text: { flexShrink: 1, maxWidth: sizes.column - 160 },
});
