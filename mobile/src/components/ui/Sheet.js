import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, radii, sizes, space } from "../../constants/tokens";
import { askToDiscard } from "../../lib/askToDiscard";
import { noFocusRing } from "../../lib/platformStyles";
import AppText from "./AppText";
import IconButton from "./IconButton";
import OverlayHost from "./OverlayHost";
import Row from "./Row";
import SheetPanel from "./SheetPanel";

/** Given the `form` that it holds, a sheet asks before closing over unsaved text. */
export default function Sheet({
  visible = true,
  title,
  subtitle,
  onClose,
  form,
  footer,
  children,
}) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  if (!visible) return null;

  async function close() {
    if (form?.hasUnsavedText()) {
      if (!(await askToDiscard())) return;
      form.reset();
    }
    onClose();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={close}
    >
      <GestureHandlerRootView style={styles.scrim}>
        <OverlayHost>
          <KeyboardAvoidingView behavior="padding" style={styles.layer}>
            <Pressable
              aria-hidden
              tabIndex={-1}
              onPress={close}
              style={[{ flex: 1, minHeight: top + space.xl }, noFocusRing]}
            />
            <SheetPanel
              onPullDown={close}
              style={[styles.panel, { paddingBottom: bottom + space.lg }]}
              heading={
                <Row align="flex-start" style={[styles.heading, subtitle && styles.aboveSubtitle]}>
                  <AppText
                    variant="title"
                    role="heading"
                    aria-level={2}
                    numberOfLines={2}
                    style={styles.title}
                  >
                    {title}
                  </AppText>
                  <IconButton icon={X} label={t("close")} onPress={close} style={styles.close} />
                </Row>
              }
            >
              <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled">
                <View style={styles.content}>
                  {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
                  {children}
                </View>
              </ScrollView>
              {footer ? <Row style={styles.footer}>{footer}</Row> : null}
            </SheetPanel>
          </KeyboardAvoidingView>
        </OverlayHost>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  layer: { flex: 1, overflow: "hidden" },
  panel: {
    flexShrink: 1,
    width: "100%",
    maxWidth: sizes.column,
    alignSelf: "center",
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.card,
  },
  heading: { paddingHorizontal: 20, paddingBottom: space.md },
  aboveSubtitle: { paddingBottom: space.xs },
  title: { flex: 1 },
  close: { margin: -10 },
  content: { gap: space.md, paddingHorizontal: 20, paddingBottom: space.xs },
  footer: { paddingHorizontal: 20, paddingTop: space.md },
});
