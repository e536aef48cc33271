import { View } from "react-native";
import { colors, radii } from "../../constants/tokens";

export default function Bone({ width = "100%", height = 12, radius = radii.pill }) {
  return <View style={{ width, height, borderRadius: radius, backgroundColor: colors.border }} />;
}
