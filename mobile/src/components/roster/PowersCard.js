import Check from "lucide-react-native/icons/check";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { colors } from "../../constants/tokens";
import { textScale } from "../../lib/textScale";
import { AppText, Card, Column, Divider, Row, SectionLabel } from "../ui";

const POWERS = ["deals", "contracts", "profile", "money"];
const SAFEGUARDS = ["told", "approval", "leave"];

function Points({ icon: Icon, names }) {
  const { t } = useTranslation("roster");
  return names.map((name) => (
    <Row key={name} align="flex-start" gap={10}>
      <Icon size={16 * textScale} color={colors.accent} style={styles.icon} />
      <Column grow>
        <AppText>{t(`powers.${name}`)}</AppText>
      </Column>
    </Row>
  ));
}

export default function PowersCard() {
  const { t } = useTranslation("roster");
  return (
    <Card label={t("powers.label")} gap={10}>
      <Points icon={Check} names={POWERS} />
      <Divider />
      <SectionLabel label={t("powers.safeguards")} />
      <Points icon={ShieldCheck} names={SAFEGUARDS} />
    </Card>
  );
}

const styles = StyleSheet.create({
  icon: { marginTop: 2 * textScale, flexShrink: 0 },
});
