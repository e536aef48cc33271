import { Image } from "expo-image";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { colors, radii, space } from "../../constants/tokens";
import { AppText, Column, IconButton, IconSquare, Row, TextField } from "../ui";
import { photoSource } from "./photoSource";
import { RECORDING_LOOKS, siteOf } from "./recordings";

const THUMBNAIL = 72;

export default function GalleryItemRow({ item, index, gallery, isPortrait }) {
  const { t } = useTranslation("profile");
  const labelOf = (key) => t(`gallery.${key}`, { number: index + 1 });
  const isPhoto = item.type === "photo";
  const kind = t(isPortrait ? "gallery.portrait" : `media.${item.type}`);
  return (
    <Row gap={space.md} align="flex-start" style={styles.row}>
      {isPhoto ? (
        <Image source={photoSource(item)} accessibilityLabel="" style={styles.thumbnail} />
      ) : (
        <IconSquare {...RECORDING_LOOKS[item.type]} size={THUMBNAIL} />
      )}
      <Column gap={0} grow>
        <TextField
          name={`media.${index}.caption`}
          aria-label={labelOf("captionOf")}
          placeholder={t("gallery.caption")}
          hint={!isPhoto && siteOf(item.url)}
        />
        <Row gap={0}>
          <AppText variant="caption" numberOfLines={1} style={styles.kind}>
            {kind}
          </AppText>
          <IconButton
            icon={ArrowUp}
            label={labelOf("up")}
            disabled={index === 0}
            onPress={() => gallery.move(index, index - 1)}
          />
          <IconButton
            icon={ArrowDown}
            label={labelOf("down")}
            disabled={index === gallery.fields.length - 1}
            onPress={() => gallery.move(index, index + 1)}
          />
          <IconButton
            icon={X}
            label={labelOf("remove")}
            color={colors.danger}
            onPress={() => gallery.remove(index)}
          />
        </Row>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: -space.sm },
  thumbnail: {
    width: THUMBNAIL,
    height: THUMBNAIL,
    borderRadius: radii.square,
    backgroundColor: colors.divider,
  },
  kind: { flex: 1, paddingLeft: space.xs },
});
