import { Stack } from "expo-router";
import { useAccountSync } from "../../hooks/useAccountSync";
import { useChatSync } from "../../hooks/useChatSync";
import { useLiveUpdates } from "../../hooks/useLiveUpdates";
import { useResumeLink } from "../../hooks/useResumeLink";

export default function SignedInLayout() {
  useAccountSync();
  useLiveUpdates();
  useChatSync();
  useResumeLink();
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="(drawer)" />
    </Stack>
  );
}
