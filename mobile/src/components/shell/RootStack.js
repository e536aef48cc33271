import { Stack } from "expo-router";
import { useSelector } from "react-redux";
import { useRememberLink } from "../../hooks/useResumeLink";
import { selectStage } from "../../store/session";

export default function RootStack() {
  const stage = useSelector(selectStage);
  useRememberLink();
  return (
    <Stack screenOptions={{ headerShown: false, animation: "fade" }}>
      <Stack.Screen name="index" />
      <Stack.Protected guard={stage === "ready"}>
        <Stack.Screen name="(stack)" />
      </Stack.Protected>
      <Stack.Protected guard={stage === "onboarding"}>
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
      <Stack.Protected guard={stage === "signedOut"}>
        <Stack.Screen name="(auth)" />
      </Stack.Protected>
    </Stack>
  );
}
