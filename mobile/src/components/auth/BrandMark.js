import { Image } from "expo-image";
import { StyleSheet } from "react-native";
import mark from "../../../assets/mark.png";

export default function BrandMark() {
  return <Image source={mark} accessibilityLabel="" style={styles.mark} />;
}

const styles = StyleSheet.create({
  mark: { width: 40, height: 40 },
});
