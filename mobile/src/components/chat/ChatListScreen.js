import MessageCircle from "lucide-react-native/icons/message-circle";
import { useTranslation } from "react-i18next";
import { useActingFor } from "../../hooks/useActingFor";
import { useFindWork } from "../../hooks/useFindWork";
import { usePaged } from "../../hooks/usePaged";
import { useUser } from "../../hooks/useUser";
import { openScreen } from "../../lib/navigation";
import { chatApi } from "../../services/chatApi";
import { EmptyNotice, ListSkeleton, PagedList, Screen } from "../ui";
import ThreadCard from "./ThreadCard";

export default function ChatListScreen() {
  const { t } = useTranslation("chat");
  const { role } = useUser();
  const { talentId, act } = useActingFor();
  const threads = usePaged(["threads", talentId], (cursor) =>
    chatApi.threads({ talentId, cursor }),
  );
  const findWork = useFindWork();
  const action =
    role === "organizer"
      ? { label: t("findTalent"), onPress: () => openScreen("/talent") }
      : findWork;

  return (
    <Screen
      title={t("common:places.chat")}
      subtitle={role === "representative" && (act?.stageName ?? t("common:allTalent"))}
      scroll={false}
    >
      <PagedList
        query={threads}
        skeleton={<ListSkeleton avatar />}
        renderItem={(thread) => <ThreadCard thread={thread} />}
        empty={
          <EmptyNotice
            icon={MessageCircle}
            title={t("noChats")}
            message={t("howChatsStart")}
            action={action}
          />
        }
      />
    </Screen>
  );
}
