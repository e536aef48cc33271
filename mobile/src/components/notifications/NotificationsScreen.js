import Bell from "lucide-react-native/icons/bell";
import CheckCheck from "lucide-react-native/icons/check-check";
import { useTranslation } from "react-i18next";
import { useBadges } from "../../hooks/useBadges";
import { useCommand } from "../../hooks/useCommand";
import { usePaged } from "../../hooks/usePaged";
import { openScreen } from "../../lib/navigation";
import { notificationApi } from "../../services/notificationApi";
import { pathOfSubject } from "../../utils/pathOfSubject";
import { EmptyNotice, IconButton, ListSkeleton, PagedList, Screen } from "../ui";
import NotificationCard from "./NotificationCard";

export default function NotificationsScreen() {
  const { t } = useTranslation("notifications");
  const notifications = usePaged(["notifications"], notificationApi.list);
  const unread = useBadges().notifications;
  const markAllRead = useCommand(notificationApi.markRead);
  // Opening the subject is what was asked for; offline, the notification simply stays unread.
  const markOpened = useCommand(notificationApi.markRead, { onError() {} });

  function open({ id, subject, readAt }) {
    openScreen(pathOfSubject(subject));
    if (!readAt) markOpened.run(id);
  }

  return (
    <Screen
      title={t("common:places.notifications")}
      subtitle={
        unread > 0
          ? t("unread", { number: unread > 99 ? "99+" : unread })
          : notifications.data && t("allRead")
      }
      right={
        unread > 0 && (
          <IconButton icon={CheckCheck} label={t("markAll")} onPress={markAllRead.run} />
        )
      }
      scroll={false}
    >
      <PagedList
        query={notifications}
        gap={8}
        skeleton={<ListSkeleton avatar />}
        renderItem={(item) => <NotificationCard notification={item} onPress={() => open(item)} />}
        empty={<EmptyNotice icon={Bell} title={t("none")} message={t("noneHint")} />}
      />
    </Screen>
  );
}
