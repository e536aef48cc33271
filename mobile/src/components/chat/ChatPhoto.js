import { Image } from "expo-image";
import ImageIcon from "lucide-react-native/icons/image";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";
import { colors, radii } from "../../constants/tokens";
import { freshAccessToken } from "../../lib/accessToken";
import { useIsOnline } from "../../lib/connection";
import { serverUrl } from "../../lib/serverUrl";
import { Sheet, Touchable } from "../ui";

/** Only the thread's members may read its photos, so the request carries the token. */
function usePrivateSource(imageUrl) {
  const [source, setSource] = useState(null);
  const isOnline = useIsOnline();
  useEffect(() => {
    if (!imageUrl || !isOnline) return;
    freshAccessToken().then(
      (token) =>
        setSource({ uri: serverUrl(imageUrl), headers: { Authorization: `Bearer ${token}` } }),
      () => setSource(null),
    );
  }, [imageUrl, isOnline]);
  return source;
}

// Nothing private is written to the disk, where it would outlive signing out.
function PrivateImage({ imageUrl, localUri, ...props }) {
  const source = usePrivateSource(localUri ? null : imageUrl);
  return <Image source={localUri ?? source} cachePolicy="memory" {...props} />;
}

export default function ChatPhoto(photo) {
  const { t } = useTranslation("chat");
  const { height } = useWindowDimensions();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Touchable label={t("openPhoto")} onPress={() => setOpen(true)} style={styles.frame}>
        <ImageIcon size={28} color={colors.muted} />
        <PrivateImage {...photo} accessibilityLabel={t("photo")} style={StyleSheet.absoluteFill} />
      </Touchable>
      <Sheet visible={isOpen} title={t("photo")} onClose={() => setOpen(false)}>
        <PrivateImage
          {...photo}
          accessibilityLabel={t("photo")}
          contentFit="contain"
          style={{ height: height * 0.7 }}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: 232,
    maxWidth: "100%",
    aspectRatio: 4 / 3,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radii.nested,
    backgroundColor: colors.divider,
  },
});
