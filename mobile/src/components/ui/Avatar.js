import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import { fonts, radii, tones } from "../../constants/tokens";
import { serverUrl } from "../../lib/serverUrl";
import AppText from "./AppText";

const TINTS = ["violet", "info", "waiting", "done"];

const tintOf = (name) =>
  TINTS[[...name].reduce((sum, letter) => sum + letter.codePointAt(0), 0) % TINTS.length];

const initialsOf = (name) =>
  name
    .split(/\s+/)
    .map((word) => word.match(/[\p{L}\p{N}]/u)?.[0] ?? "")
    .filter(Boolean)
    .slice(0, 2)
    .join("")
    .toUpperCase();

export default function Avatar({ name, photoUrl, size = 44, text, tone = tintOf(name ?? "") }) {
  const { fill, border } = tones[tone];
  return (
    <View
      aria-hidden
      style={[
        styles.disc,
        { width: size, height: size, backgroundColor: fill, borderColor: border },
      ]}
    >
      <AppText
        color={tone}
        allowFontScaling={false}
        style={{ fontFamily: fonts.heavy, fontSize: size * 0.35, lineHeight: size * 0.5 }}
      >
        {text ?? (initialsOf(name ?? "") || "?")}
      </AppText>
      {photoUrl ? (
        <Image
          source={serverUrl(photoUrl)}
          recyclingKey={photoUrl}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radii.pill,
    borderWidth: 1,
  },
});
