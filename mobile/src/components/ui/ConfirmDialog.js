import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { Modal } from "react-native-paper";
import { colors, radii, space } from "../../constants/tokens";
import { useEscape } from "../../hooks/useEscape";
import AppText from "./AppText";
import Button from "./Button";

export default function ConfirmDialog({
  title,
  message,
  content,
  confirmLabel,
  cancelLabel,
  danger,
  answer,
}) {
  const { t } = useTranslation();
  const dismiss = () => answer(false);
  useEscape(dismiss);
  return (
    <Modal
      visible
      onDismiss={dismiss}
      overlayAccessibilityLabel={t("close")}
      contentContainerStyle={styles.frame}
    >
      <View role="alertdialog" aria-modal aria-label={title} style={styles.dialog}>
        <ScrollView tabIndex={0} contentContainerStyle={styles.text}>
          <AppText variant="title" role="heading" aria-level={2}>
            {title}
          </AppText>
          {content}
          {message ? <AppText>{message}</AppText> : null}
        </ScrollView>
        <Button
          label={confirmLabel}
          variant={danger ? "danger" : "primary"}
          onPress={() => answer(true)}
        />
        <Button label={cancelLabel ?? t("cancel")} variant="outline" onPress={dismiss} />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: "88%",
    maxWidth: 340,
    maxHeight: "90%",
    alignSelf: "center",
    borderRadius: radii.card,
  },
  dialog: {
    flexShrink: 1,
    gap: space.sm,
    padding: 20,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  text: { gap: space.md, paddingBottom: space.md },
});
