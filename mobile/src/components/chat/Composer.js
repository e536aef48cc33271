import { MAX_MESSAGE_LENGTH } from "@talent-booking/domain/schemas/chat";
import ImagePlus from "lucide-react-native/icons/image-plus";
import SendHorizontal from "lucide-react-native/icons/send-horizontal";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";
import { colors, radii, sizes, space, typography } from "../../constants/tokens";
import { useDraftText } from "../../hooks/useDraftText";
import { noFocusRing } from "../../lib/platformStyles";
import { AppText, FieldFrame, IconButton, Row } from "../ui";

const MAX_HEIGHT = 132;

/** The text is cleared once `onSend(text)` answers, or resolves to, something truthy. */
export default function Composer({ draftKey, onSend, onType, onAddPhoto, busy }) {
  const { t } = useTranslation("chat");
  const [text, setText] = useDraftText(draftKey);
  const message = text.trim();
  const isTooLong = message.length > MAX_MESSAGE_LENGTH;

  function type(typed) {
    setText(typed);
    onType?.();
  }

  async function send() {
    if (await onSend(message)) setText("");
  }

  return (
    <FieldFrame grow error={isTooLong && t("validation:tooLong", { max: MAX_MESSAGE_LENGTH })}>
      <Row align="flex-end">
        {onAddPhoto ? (
          <IconButton
            icon={ImagePlus}
            variant="outline"
            label={t("addPhoto")}
            onPress={onAddPhoto}
          />
        ) : null}
        <View style={styles.box}>
          {/* An unseen copy of the text gives the box its height, the same on every platform. */}
          <AppText aria-hidden numberOfLines={6} style={[styles.text, styles.sizer]}>
            {`${text} `}
          </AppText>
          <TextInput
            multiline
            aria-label={t("message")}
            placeholder={t("message")}
            placeholderTextColor={colors.muted}
            maxFontSizeMultiplier={2}
            readOnly={busy}
            value={text}
            onChangeText={type}
            style={[typography.body, styles.text, StyleSheet.absoluteFill, noFocusRing]}
          />
        </View>
        <IconButton
          icon={SendHorizontal}
          variant="primary"
          label={t("send")}
          disabled={!message || isTooLong || busy}
          onPress={send}
        />
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    minHeight: sizes.target,
    maxHeight: MAX_HEIGHT,
    overflow: "hidden",
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.inputOutline,
    backgroundColor: colors.page,
  },
  text: {
    paddingHorizontal: space.lg,
    paddingTop: 11,
    paddingBottom: 11,
    color: colors.title,
    textAlignVertical: "top",
  },
  sizer: { opacity: 0 },
});
