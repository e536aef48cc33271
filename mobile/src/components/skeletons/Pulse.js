import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import { space } from "../../constants/tokens";

export default function Pulse({ children }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const fade = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true)),
    [opacity],
  );
  return (
    <Animated.View role="progressbar" aria-label={t("loading")} style={[{ gap: space.md }, fade]}>
      {children}
    </Animated.View>
  );
}
