import { usePathname } from "expo-router";
import { useEffect } from "react";
import { openScreen } from "../lib/navigation";
import { showToast } from "../lib/overlays";
import { PushService } from "../lib/pushService";
import { refreshQueriesSoon } from "../lib/queryClient";
import { pathOfSubject } from "../utils/pathOfSubject";

/** Shows each notification as a toast that opens its subject, unless that is already on screen. */
export function usePushNotifications() {
  const pathname = usePathname();
  useEffect(() => PushService.register(), []);
  useEffect(
    () =>
      PushService.onNotification(({ title, body, subject }) => {
        refreshQueriesSoon();
        const path = pathOfSubject(subject);
        if (path === pathname) return;
        showToast(title, { tone: "info", detail: body, onPress: () => openScreen(path) });
      }),
    [pathname],
  );
}
