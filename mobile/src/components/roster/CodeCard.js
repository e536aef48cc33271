import { createURL } from "expo-linking";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { radii } from "../../constants/tokens";
import { useFormat } from "../../hooks/useFormat";
import { useUser } from "../../hooks/useUser";
import { copyText } from "../../lib/copyText";
import { serverUrl } from "../../lib/serverUrl";
import { shareLink } from "../../lib/shareLink";
import { AppText, Button, Card, Row } from "../ui";

/** A link's invitation or claim code, with the ways to pass it on. */
export default function CodeCard({ link }) {
  const { t } = useTranslation("roster");
  const format = useFormat();
  const { agencyName } = useUser();
  const code = link.inviteCode ?? link.claimCode;
  const path = `/invite/${code}`;
  const message = t(link.inviteCode ? "code.invitationMessage" : "code.claimMessage", {
    agency: agencyName,
    act: link.talent?.stageName,
    link: serverUrl(path),
    code,
  });
  // The web address opens anywhere. On a phone, the app has an address of its own as well.
  const appLink = createURL(path);
  const lines = [message, appLink !== serverUrl(path) && t("code.inApp", { link: appLink })];

  return (
    <Card tone="done" style={styles.card}>
      <AppText variant="hero" center selectable testID="invite-code" style={styles.code}>
        {code}
      </AppText>
      <AppText variant="fact" center>
        {t("code.validity", { moment: format.moment(link.expiresAt) })}
      </AppText>
      <Row>
        <Button
          grow
          compact
          variant="outline"
          label={t("code.copyLink")}
          onPress={() => copyText(serverUrl(path), t("code.linkCopied"))}
        />
        <Button
          grow
          compact
          label={t("code.share")}
          onPress={() => shareLink(lines.filter(Boolean).join("\n"))}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.nested },
  code: { letterSpacing: 2 },
});
