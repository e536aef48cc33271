import { useIsFocused, useNavigation, useRoute } from "@react-navigation/native";
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { offstage } from "../../lib/platformStyles";

const DRAWER_EDGE = 32;
const SWIPE_DISTANCE = 60;

/** A sideways swipe moves to the next tab. The left edge is left to the drawer. */
export default function TabScene({ children }) {
  const navigation = useNavigation();
  const route = useRoute();
  const isFocused = useIsFocused();
  // Until a tab has changed its state, the router guesses its address, and guesses wrong.
  useEffect(() => {
    if (isFocused && !route.params) navigation.setParams({});
  }, [isFocused, route.params, navigation]);

  const swipe = Gesture.Pan()
    .runOnJS(true)
    .hitSlop({ left: -DRAWER_EDGE })
    .activeOffsetX([-24, 24])
    .failOffsetY([-14, 14])
    .onEnd(({ translationX }, completed) => {
      const { routes, index } = navigation.getState();
      const next = routes[index - Math.sign(translationX)];
      if (completed && next && Math.abs(translationX) > SWIPE_DISTANCE) {
        navigation.navigate(next.name, next.params);
      }
    });

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false} style={[styles.scene, !isFocused && offstage]}>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
});
