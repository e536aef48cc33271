import { Image } from "expo-image";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";
import { colors, radii, space } from "../../constants/tokens";
import { AppText, Card, Sheet, Touchable } from "../ui";
import { photoSource } from "./photoSource";

export default function PhotoGallery({ photos }) {
  const { t } = useTranslation("profile", { keyPrefix: "media" });
  const { height } = useWindowDimensions();
  const [position, setPosition] = useState(0);
  const [isEnlarged, setEnlarged] = useState(false);
  const shown = photos[position] ?? photos[0];
  const nameOf = (photo) =>
    photo.caption || t("photoNumber", { number: photos.indexOf(photo) + 1 });
  const picture = (photo, props) => (
    <Image source={photoSource(photo)} accessibilityLabel="" {...props} />
  );

  return (
    <Card testID="gallery" gap={space.sm} style={styles.card}>
      <Touchable label={t("enlarge", { name: nameOf(shown) })} onPress={() => setEnlarged(true)}>
        {picture(shown, { style: styles.cover })}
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
          showsHorizontalScrollIndicator={false}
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
        {picture(shown, { contentFit: "contain", style: { height: height * 0.65 } })}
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
  caption: { paddingHorizontal: space.sm },
  strip: { gap: space.xs },
  frame: { padding: 2, borderRadius: radii.nested, borderWidth: 2, borderColor: "transparent" },
  chosen: { borderColor: colors.accent },
  thumbnail: { width: 64, height: 48, borderRadius: 12, backgroundColor: colors.divider },
});
