import { useLocalSearchParams } from "expo-router";
import FileText from "lucide-react-native/icons/file-text";
import Lock from "lucide-react-native/icons/lock";
import MessageCircle from "lucide-react-native/icons/message-circle";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { useRecord } from "../../hooks/useRecord";
import { useThreadMessages } from "../../hooks/useThreadMessages";
import { useTyping } from "../../hooks/useTyping";
import { useUser } from "../../hooks/useUser";
import { openScreen } from "../../lib/navigation";
import { queueMessage } from "../../lib/outbox";
import { showError } from "../../lib/overlays";
import { choosePhotos, convertPhoto } from "../../lib/photoLibrary";
import { chatApi } from "../../services/chatApi";
import { findListedRow } from "../../utils/findListedRow";
import { pathOfSubject } from "../../utils/pathOfSubject";
import { Banner, Column, EmptyNotice, IconButton, Screen } from "../ui";
import Composer from "./Composer";
import MessageList from "./MessageList";
import { threadLabels } from "./threadLabels";
import TypingNotice from "./TypingNotice";

export default function ThreadScreen() {
  const { id } = useLocalSearchParams();
  const { t } = useTranslation("chat");
  const { role } = useUser();
  const record = useRecord(["thread", id], () => chatApi.thread(id), {
    placeholderData: () => findListedRow(["threads"], id),
  });
  const isGone = record.error?.status === 404;
  const thread = isGone ? undefined : record.data;
  const { query, messages } = useThreadMessages(id, thread?.organizerId);
  const { typistName, showTyping } = useTyping(id);
  const list = useRef(null);
  const labels = thread && threadLabels(thread, role);

  function send(message) {
    queueMessage({ threadId: id, ...message });
    list.current?.scrollToOffset({ offset: 0 });
    return true;
  }

  async function sendPhoto() {
    const [chosen] = await choosePhotos(1);
    if (chosen) send({ localUri: (await convertPhoto(chosen)).uri });
  }

  const footer = thread?.readOnly ? (
    <Column grow>
      <Banner tone="over" icon={Lock} title={t("closedTitle")} message={t("closedWhy")} />
    </Column>
  ) : (
    <Composer
      key={id}
      draftKey={`thread ${id}`}
      onType={showTyping}
      onSend={(text) => send({ text })}
      onAddPhoto={() => sendPhoto().catch(showError)}
    />
  );

  return (
    <Screen
      title={labels?.name ?? t("common:places.chat")}
      subtitle={labels?.about}
      right={
        thread && (
          <IconButton
            icon={FileText}
            label={t(`open.${thread.subject.type}`)}
            onPress={() => openScreen(pathOfSubject(thread.subject))}
          />
        )
      }
      scroll={false}
      footer={!isGone && footer}
    >
      <MessageList
        ref={list}
        query={query}
        messages={isGone ? [] : messages}
        below={typistName && <TypingNotice name={typistName} />}
        empty={
          <EmptyNotice
            icon={MessageCircle}
            title={t("noMessages")}
            message={!thread?.readOnly && t("sayHello")}
          />
        }
      />
    </Screen>
  );
}
