import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";
import { colors, radii, sizes } from "../../constants/tokens";

const RISE = { width: 78, height: 14 };
const CURVE = "M0 13.5 C18 13.5 24 1 39 1 S60 13.5 78 13.5";

/** The active tab's disc, under a rise in the bar's top line. It springs to `centre`. */
export default function TabDisc({ centre, icon: Icon }) {
  const x = useSharedValue(centre);
  const position = useAnimatedStyle(() => ({ transform: [{ translateX: x.get() }] }));
  useEffect(() => x.set(withSpring(centre, { duration: 350, dampingRatio: 0.75 })), [centre, x]);
  return (
    <Animated.View aria-hidden style={[styles.marker, position]}>
      <Svg width={RISE.width} height={RISE.height + 1}>
        <Path d={`${CURVE} V15 H0 Z`} fill={colors.card} />
        <Path d={CURVE} fill="none" stroke={colors.outline} />
      </Svg>
      <View style={styles.disc}>
        <Icon size={sizes.icon} color={colors.onAccent} strokeWidth={2.3} />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: "absolute",
    top: -RISE.height,
    left: -RISE.width / 2,
    alignItems: "center",
    pointerEvents: "none",
  },
  disc: {
    width: 42,
    height: 42,
    marginTop: -6,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
});
