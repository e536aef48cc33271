import { Image } from "expo-image";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";
import { colors, radii, sizes, space } from "../../constants/tokens";
import { showsSidewaysScrollbar } from "../../lib/platformStyles";
import { AppText, Card, Sheet, Touchable } from "../ui";
import { photoSource } from "./photoSource";

export default function PhotoGallery({ photos }) {
  const { t } = useTranslation("profile", { keyPrefix: "media" });
  const { width, height } = useWindowDimensions();
  const [position, setPosition] = useState(0);
  const [isEnlarged, setEnlarged] = useState(false);
  const [aspectRatio, setAspectRatio] = useState(1);
  const shown = photos[position] ?? photos[0];
  const nameOf = (photo) =>
    photo.caption || t("photoNumber", { number: photos.indexOf(photo) + 1 });
  const picture = (photo, props) => (
    <Image source={photoSource(photo)} accessibilityLabel="" {...props} />
  );

  return (
    <Card testID="gallery" gap={space.sm} style={styles.card}>
      <Touchable label={t("enlarge", { name: nameOf(shown) })} onPress={() => setEnlarged(true)}>
        {picture(shown, {
          style: styles.cover,
          onLoad: ({ source }) => setAspectRatio(source.width / source.height),
        })}
      </Touchable>
      {shown.caption ? (
        <AppText variant="fact" style={styles.caption}>
          {shown.caption}
        </AppText>
      ) : null}
      {photos.length > 1 ? (
        <ScrollView
          horizontal
          role="radiogroup"
          showsHorizontalScrollIndicator={showsSidewaysScrollbar}
          contentContainerStyle={styles.strip}
        >
          {photos.map((photo, index) => (
            <Touchable
              key={index}
              role="radio"
              label={nameOf(photo)}
              aria-checked={photo === shown}
              onPress={() => setPosition(index)}
              style={[styles.frame, photo === shown && styles.chosen]}
            >
              {picture(photo, { style: styles.thumbnail })}
            </Touchable>
          ))}
        </ScrollView>
      ) : null}
      <Sheet visible={isEnlarged} title={nameOf(shown)} onClose={() => setEnlarged(false)}>
        {picture(shown, {
          contentFit: "contain",
          style: [
            styles.enlarged,
            { height: Math.min(height * 0.75, Math.min(width, sizes.column) / aspectRatio) },
          ],
        })}
      </Sheet>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.sm },
  cover: {
    width: "100%",
    aspectRatio: 3 / 2,
    borderRadius: radii.nested,
    backgroundColor: colors.divider,
  },
  enlarged: { marginHorizontal: -20 },
  caption: { paddingHorizontal: space.sm },
  strip: { gap: space.xs },
  frame: { padding: 2, borderRadius: radii.nested, borderWidth: 2, borderColor: "transparent" },
  chosen: { borderColor: colors.accent },
  thumbnail: { width: 64, height: 48, borderRadius: 12, backgroundColor: colors.divider },
});
