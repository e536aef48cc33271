import { Tabs } from "expo-router";
import { useReducedMotion } from "react-native-reanimated";
import { TABS_BY_ROLE, TAB_ICONS } from "../../constants/destinations";
import { useUser } from "../../hooks/useUser";
import { catchUpOnFocus } from "../../lib/queryClient";
import TabBar from "./TabBar";
import TabScene from "./TabScene";

export default function TabsLayout() {
  const tabs = TABS_BY_ROLE[useUser().role];
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenListeners={catchUpOnFocus}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      screenOptions={{ headerShown: false, animation: useReducedMotion() ? "none" : "shift" }}
    >
      {Object.keys(TAB_ICONS).map((name) => (
        <Tabs.Protected key={name} guard={tabs.includes(name)}>
          <Tabs.Screen name={name} />
        </Tabs.Protected>
      ))}
    </Tabs>
  );
}
