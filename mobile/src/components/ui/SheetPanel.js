import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { colors, space } from "../../constants/tokens";

const RISE = 240;
const PULL_TO_CLOSE = 80;

/** Rises into place, and follows a finger that pulls its heading down. */
export default function SheetPanel({ heading, onPullDown, style, children }) {
  const drop = useSharedValue(RISE);
  const position = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));
  useEffect(() => drop.set(withTiming(0, { duration: 180 })), [drop]);

  const pull = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => drop.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      drop.set(withTiming(0));
      if (translationY > PULL_TO_CLOSE) onPullDown();
    });

  return (
    <Animated.View style={[style, position]}>
      <GestureDetector gesture={pull}>
        <View collapsable={false}>
          <View style={styles.handle} />
          {heading}
        </View>
      </GestureDetector>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: 40,
    height: 4,
    alignSelf: "center",
    marginTop: 10,
    marginBottom: space.md,
    borderRadius: 2,
    backgroundColor: colors.outline,
  },
});
