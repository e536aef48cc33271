import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { space } from "../../constants/tokens";
import { AppText } from "../ui";

export default function TypingNotice({ name }) {
  const { t } = useTranslation("chat");
  return (
    <AppText variant="fact" color="accentText" style={styles.notice}>
      {t("typing", { name })}
    </AppText>
  );
}

const styles = StyleSheet.create({
  notice: { paddingTop: space.sm, paddingLeft: space.xs },
});
