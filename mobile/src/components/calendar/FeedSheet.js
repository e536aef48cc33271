import * as Linking from "expo-linking";
import Copy from "lucide-react-native/icons/copy";
import Lock from "lucide-react-native/icons/lock";
import { useTranslation } from "react-i18next";
import { useCommand } from "../../hooks/useCommand";
import { useRecord } from "../../hooks/useRecord";
import { copyText } from "../../lib/copyText";
import { askToConfirm, showToast } from "../../lib/overlays";
import { serverUrl } from "../../lib/serverUrl";
import { calendarApi } from "../../services/calendarApi";
import { AppText, Banner, Button, Card, QueryBoundary, Sheet, Spinner } from "../ui";

function OpenFeed({ feed }) {
  const { t } = useTranslation("calendar");
  const address = serverUrl(feed.url);
  const revoke = useCommand(calendarApi.revokeFeed, { successMessage: t("feed.revoked") });

  const addToCalendar = () =>
    Linking.openURL(address.replace(/^https?/, "webcal")).catch(() =>
      showToast(t("feed.noApp"), { tone: "failed" }),
    );

  async function confirmRevoking() {
    const agreed = await askToConfirm({
      title: t("feed.revokeTitle"),
      message: t("feed.revokeMessage"),
      confirmLabel: t("feed.revoke"),
      danger: true,
    });
    if (agreed) await revoke.run(feed.id);
  }

  return (
    <>
      <Card label={t("feed.address")}>
        <AppText variant="fact" selectable testID="feed-address">
          {address}
        </AppText>
      </Card>
      <Banner tone="waiting" icon={Lock} message={t("feed.private")} />
      <Button label={t("feed.add")} onPress={addToCalendar} />
      <Button
        variant="outline"
        icon={Copy}
        label={t("feed.copy")}
        onPress={() => copyText(address, t("feed.copied"))}
      />
      <Button
        variant="dangerOutline"
        label={t("feed.revoke")}
        busy={revoke.busy}
        onPress={confirmRevoking}
      />
    </>
  );
}

/** The private feed of one act, or with no `talentId` of the whole roster. */
export default function FeedSheet({ talentId, name, onClose }) {
  const { t } = useTranslation("calendar");
  const feeds = useRecord(["calendar", "feeds"], calendarApi.feeds, { meta: { saved: false } });
  const open = useCommand(calendarApi.openFeed);

  return (
    <Sheet title={t("feed.title")} subtitle={name} onClose={onClose}>
      <AppText>{t("feed.explanation")}</AppText>
      <QueryBoundary query={feeds} compact skeleton={<Spinner />}>
        {({ items }) => {
          const feed = items.find((item) => item.talentId === talentId);
          return feed ? (
            <OpenFeed feed={feed} />
          ) : (
            <Button
              label={t("feed.create")}
              busy={open.busy}
              onPress={() => open.run({ talentId })}
            />
          );
        }}
      </QueryBoundary>
    </Sheet>
  );
}
