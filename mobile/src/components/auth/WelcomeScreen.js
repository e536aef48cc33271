import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, space } from "../../constants/tokens";
import { useServerConfig } from "../../hooks/useServerConfig";
import { openScreen } from "../../lib/navigation";
import { AppText, Button, Column, Row, TextButton } from "../ui";
import BrandMark from "./BrandMark";
import DemoSignIn from "./DemoSignIn";
import SocialButtons from "./SocialButtons";
import WelcomePoints from "./WelcomePoints";

export default function WelcomeScreen() {
  const { t, i18n } = useTranslation("auth");
  const { top, bottom } = useSafeAreaInsets();
  const { demoRoles } = useServerConfig();
  return (
    <View role="main" style={[styles.screen, { paddingTop: top, paddingBottom: bottom }]}>
      <ScrollView contentContainerStyle={styles.content}>
        <Row gap={10}>
          <BrandMark />
          <AppText variant="title" style={styles.grow}>
            {t("common:appName")}
          </AppText>
          <TextButton
            label={t("otherLanguage.name")}
            onPress={() => i18n.changeLanguage(t("otherLanguage.code"))}
          />
        </Row>
        <Column gap={space.xl} style={styles.pitch}>
          <Column gap={space.sm}>
            <AppText variant="hero" role="heading" aria-level={1} style={styles.headline}>
              {t("welcome.headline")}
            </AppText>
            <AppText>{t("welcome.message")}</AppText>
          </Column>
          {demoRoles.length > 0 ? <DemoSignIn roles={demoRoles} /> : <WelcomePoints />}
        </Column>
        <Column gap={space.sm}>
          <Button label={t("signUp.action")} onPress={() => openScreen("/sign-up")} />
          <Button
            variant="outline"
            label={t("signIn.action")}
            onPress={() => openScreen("/sign-in")}
          />
          <SocialButtons />
        </Column>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1, gap: space.xl, padding: 20 },
  grow: { flex: 1 },
  pitch: { flexGrow: 1, justifyContent: "center" },
  headline: { fontSize: 36, lineHeight: 40 },
});
