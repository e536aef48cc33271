import { Stack } from "expo-router";
import { useAccountSync } from "../../hooks/useAccountSync";
import { useChatSync } from "../../hooks/useChatSync";
import { useLiveUpdates } from "../../hooks/useLiveUpdates";
import { usePushNotifications } from "../../hooks/usePushNotifications";
import { useResumeLink } from "../../hooks/useResumeLink";
import { catchUpOnFocus } from "../../lib/queryClient";

export default function SignedInLayout() {
  useAccountSync();
  useLiveUpdates();
  usePushNotifications();
  useChatSync();
  useResumeLink();
  return (
    <Stack screenListeners={catchUpOnFocus} screenOptions={{ headerShown: false }}>
      <Stack.Screen name="(drawer)" />
    </Stack>
  );
}
