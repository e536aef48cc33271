import { useLocalSearchParams } from "expo-router";
import FileText from "lucide-react-native/icons/file-text";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { space } from "../../constants/tokens";
import { useCommand } from "../../hooks/useCommand";
import { usePaged } from "../../hooks/usePaged";
import { useRecord } from "../../hooks/useRecord";
import { openScreen } from "../../lib/navigation";
import { helpApi } from "../../services/helpApi";
import { findListedRow } from "../../utils/findListedRow";
import Composer from "../chat/Composer";
import MessageList from "../chat/MessageList";
import { AppText, IconButton, Screen } from "../ui";

export default function ConversationScreen() {
  const { id } = useLocalSearchParams();
  const { t } = useTranslation("help");
  const { data: conversation } = useRecord(["conversation", id], () => helpApi.get(id), {
    placeholderData: () => findListedRow(["help"], id),
  });
  const query = usePaged(["conversation", id, "messages"], (cursor) =>
    helpApi.messages(id, cursor),
  );
  const write = useCommand((text) => helpApi.write(id, text));
  const messages = query.items.map((message) => ({
    ...message,
    isOwn: !message.fromStaff,
    senderName: t("common:places.help"),
  }));

  return (
    <Screen
      title={t("common:places.help")}
      subtitle={conversation?.bookingTitle ?? conversation?.topic}
      right={
        conversation?.bookingId && (
          <IconButton
            icon={FileText}
            label={t("chat:open.booking")}
            onPress={() => openScreen(`/booking/${conversation.bookingId}`)}
          />
        )
      }
      scroll={false}
      footer={
        conversation && <Composer draftKey={`help ${id}`} busy={write.busy} onSend={write.run} />
      }
    >
      <MessageList
        query={query}
        messages={messages}
        below={
          conversation && (
            <AppText variant="caption" center style={styles.status}>
              {t(`next.${conversation.status}`)}
            </AppText>
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  status: { paddingTop: space.lg },
});
