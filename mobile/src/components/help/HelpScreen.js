import { useLocalSearchParams } from "expo-router";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/useFormat";
import { usePaged } from "../../hooks/usePaged";
import { openScreen } from "../../lib/navigation";
import { helpApi } from "../../services/helpApi";
import { Button, EmptyNotice, ListCard, PagedList, Screen } from "../ui";
import ConversationStatus from "./ConversationStatus";
import QuestionSheet from "./QuestionSheet";

export default function HelpScreen() {
  const { t } = useTranslation("help");
  const format = useFormat();
  const { bookingId } = useLocalSearchParams();
  const [isAsking, setAsking] = useState(false);
  useEffect(() => setAsking(Boolean(bookingId)), [bookingId]);
  const conversations = usePaged(["help"], helpApi.list);

  return (
    <Screen
      title={t("common:places.help")}
      scroll={false}
      footer={<Button grow label={t("ask")} onPress={() => setAsking(true)} />}
    >
      <PagedList
        query={conversations}
        empty={<EmptyNotice icon={LifeBuoy} title={t("none")} message={t("whatFor")} />}
        renderItem={({ id, topic, status, activeAt, bookingTitle }) => (
          <ListCard
            title={topic}
            subtitle={format.ago(activeAt)}
            right={<ConversationStatus status={status} />}
            facts={bookingTitle ? [{ icon: CalendarCheck, text: bookingTitle }] : []}
            onPress={() => openScreen(`/help/${id}`)}
          />
        )}
      />
      {isAsking ? <QuestionSheet bookingId={bookingId} onClose={() => setAsking(false)} /> : null}
    </Screen>
  );
}
