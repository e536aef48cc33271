import { StyleSheet, View } from "react-native";
import { radii, tones } from "../../constants/tokens";

export default function IconSquare({ icon: Icon, tone = "done", size = 36 }) {
  return (
    <View style={[styles.square, { width: size, height: size, backgroundColor: tones[tone].fill }]}>
      <Icon size={size / 2} color={tones[tone].text} />
    </View>
  );
}

const styles = StyleSheet.create({
  square: { alignItems: "center", justifyContent: "center", borderRadius: radii.square },
});
