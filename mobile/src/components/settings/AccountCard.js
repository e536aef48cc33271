import MailWarning from "lucide-react-native/icons/mail-warning";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useServerConfig } from "../../hooks/useServerConfig";
import { useUser } from "../../hooks/useUser";
import { accountName } from "../../utils/accountName";
import { AppText, Avatar, Banner, Card, LinkRow, Row, Tag, TextButton } from "../ui";
import NamesSheet from "./NamesSheet";
import VerifyAddressSheet from "./VerifyAddressSheet";

export default function AccountCard() {
  const { t } = useTranslation("settings");
  const user = useUser();
  const { mail } = useServerConfig();
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);
  return (
    <Card
      label={t("account")}
      right={<TextButton inline label={t("common:edit")} onPress={() => setSheet("names")} />}
    >
      <LinkRow
        left={<Avatar name={accountName(user)} tone="done" />}
        title={[...new Set([accountName(user), user.displayName])].join(" · ")}
        subtitle={user.email}
      />
      <Row wrap gap={6}>
        <Tag label={t(`common:roles.${user.role}`)} />
        {user.emailVerified ? <Tag tone="done" label={t("verify.done")} /> : null}
      </Row>
      {mail && !user.emailVerified ? (
        <Banner
          tone="waiting"
          icon={MailWarning}
          title={t("verify.needed")}
          action={{ label: t("verify.open"), onPress: () => setSheet("verify") }}
        />
      ) : null}
      {mail === false ? <AppText variant="caption">{t("mailOff")}</AppText> : null}
      {sheet === "names" ? <NamesSheet onClose={close} /> : null}
      {sheet === "verify" ? <VerifyAddressSheet onClose={close} /> : null}
    </Card>
  );
}
